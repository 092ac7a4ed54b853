import re

import pytest
from django.contrib.staticfiles import finders

from tests.factories import UserFactory, buy_pass
from tests.helpers import create_client, reload_instance
from tests.transfers.helpers import create_transfer, post_action


def fetch_page(transfer):
    return create_client().get(f"/claim/{transfer.claim_token}")


def test_page_opens_the_claim_in_the_app(link_transfer):
    assert f'href="zadza://claim/{link_transfer.claim_token}"' in fetch_page(link_transfer).text


def test_page_changes_nothing(link_transfer):
    fetch_page(link_transfer)

    assert reload_instance(link_transfer).status == "pending"


def test_preview_describes_the_offer(link_transfer):
    assert 'content="Tariro Moyo sent you 20 L of Unleaded"' in fetch_page(link_transfer).text


def test_preview_image_is_a_static_file_at_an_absolute_address(link_transfer, settings):
    [url] = re.findall(r'og:image" content="(.*?)"', fetch_page(link_transfer).text)

    assert finders.find(url.removeprefix(f"{settings.PUBLIC_URL}/static/"))


def test_markup_in_a_name_stays_text(prices):
    sender = UserFactory(display_name='"><b>Tariro</b>')

    html = fetch_page(create_transfer(buy_pass(sender))).text

    assert "<b>" not in html
    assert "&quot;&gt;&lt;b&gt;Tariro&lt;/b&gt; sent you fuel" in html


def test_page_does_not_show_the_recipients_number(recipient, sms_transfer):
    assert recipient.phone.removeprefix("+263") not in fetch_page(sms_transfer).text


def test_token_is_not_passed_on(link_transfer):
    headers = fetch_page(link_transfer).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert "no-store" in headers["Cache-Control"]
    assert headers["Content-Security-Policy"].startswith("default-src 'none'; img-src 'self';")


@pytest.mark.parametrize(("url", "is_listed"), [("https://store.example/zadza", True), ("", False)])
def test_store_is_listed_when_it_is_set(link_transfer, settings, url, is_listed):
    settings.APP_STORE_URL = url

    assert ("Get Zadza for iPhone" in fetch_page(link_transfer).text) == is_listed


def test_closed_transfer_offers_nothing(user, link_transfer):
    post_action(user, link_transfer, "cancel")

    html = fetch_page(link_transfer).text

    assert "This transfer was cancelled" in html
    assert "Tariro" not in html


def test_unknown_token_gets_a_branded_404(db):
    response = create_client().get("/claim/UNKNOWN")

    assert (response.status_code, "This link doesn’t work" in response.text) == (404, True)


def test_android_association_covers_links_and_passkeys(settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AB:CD"]

    assert create_client().get("/.well-known/assetlinks.json").json() == [
        {
            "relation": [
                "delegate_permission/common.get_login_creds",
                "delegate_permission/common.handle_all_urls",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": "zw.co.zadza",
                "sha256_cert_fingerprints": ["AB:CD"],
            },
        }
    ]


def test_apple_association_covers_links_and_passkeys(settings):
    settings.APPLE_TEAM_ID = "TEAM123456"
    app_ids = ["TEAM123456.zw.co.zadza"]

    assert create_client().get("/.well-known/apple-app-site-association").json() == {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/claim/*"}]}]},
        "webcredentials": {"apps": app_ids},
    }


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
