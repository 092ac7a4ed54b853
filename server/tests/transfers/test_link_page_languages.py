import pytest

from tests.factories import UserFactory, buy_pass
from tests.helpers import create_client
from tests.transfers.helpers import create_transfer


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("", "Rudo akutumira mafuta"),
        ("?language=nd", "Rudo ukuthumele amafutha"),
        ("?language=fr", "Rudo akutumira mafuta"),
    ],
)
def test_page_uses_the_chosen_language_or_the_senders(prices, query, expected):
    transfer = create_transfer(buy_pass(UserFactory(display_name="Rudo", language="sn")))

    assert expected in create_client().get(f"/claim/{transfer.claim_token}{query}").text
