import pytest

from tests.back_office.helpers import read_page
from tests.factories import StationFactory, UserFactory
from tests.helpers import issue_pass_code, post_redemption
from zadza.back_office.lineage import list_ancestors, list_children
from zadza.back_office.presentation import build_record_url
from zadza.passes.models import FuelPass
from zadza.purchases.models import Purchase
from zadza.redemptions.models import Redemption


def search(client, query):
    return client.post("/admin/search/", {"query": query})


def get_newest_reference(client):
    return client.get("/activity").json()["results"][0]["reference"]


def split_pass(client, fuel_pass):
    response = client.post(f"/passes/{fuel_pass.id}/split", {"portions": ["5", "15"]})
    return [FuelPass.objects.get(id=child["id"]) for child in response.json()["passes"]]


@pytest.mark.parametrize("query", ["077 123 4567", "+263 77 123 4567", "\u202a0771234567\u202c"])
def test_a_phone_number_finds_its_customer(support, query):
    customer = UserFactory(phone="+263771234567")

    assert search(support, query).url == build_record_url(customer)


def test_a_short_code_finds_its_pass(support, fuel_pass):
    FuelPass.objects.update(short_code="7K4M0Q2XH1")

    assert search(support, "7k4mo-q2xhl").url == build_record_url(fuel_pass)


@pytest.mark.parametrize("query", ["zd 123456789012", "123456789012", "mp270110.1204.a1"])
def test_our_reference_or_the_providers_finds_a_purchase(support, fuel_pass, query):
    Purchase.objects.update(reference="ZD-123456789012", provider_ref="MP270110.1204.A1")

    assert search(support, query).url == build_record_url(fuel_pass.purchase)


def test_receipt_reference_finds_its_redemption(support, client, attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    response = search(support, get_newest_reference(client).lower())

    assert response.url == build_record_url(Redemption.objects.get())


def test_receipt_reference_finds_its_transfer(support, client, fuel_pass):
    client.post("/transfers", {"passId": fuel_pass.id, "litres": "20"})

    assert search(support, get_newest_reference(client)).url == build_record_url(
        fuel_pass.transfers.get()
    )


def test_several_matches_are_listed(support, fuel_pass, user):
    Purchase.objects.update(provider_ref=user.phone)

    page = search(support, user.phone).text

    assert build_record_url(user) in page
    assert build_record_url(fuel_pass.purchase) in page


@pytest.mark.parametrize("query", ["nothing", "a\x00b", "9" * 5000])
def test_a_query_without_a_match_says_so(support, fuel_pass, query):
    assert "Nothing matches" in search(support, query).text


def test_lineage_reaches_every_ancestor_through_a_merge(client, fuel_pass):
    portions = split_pass(client, fuel_pass)
    response = client.post("/passes/merge", {"passIds": [portion.id for portion in portions]})

    merged_pass = FuelPass.objects.get(id=response.json()["id"])

    assert list_ancestors(merged_pass) == [fuel_pass, *portions]


def test_lineage_lists_the_children_of_a_split(client, fuel_pass):
    portions = split_pass(client, fuel_pass)

    assert list_children(fuel_pass) == portions


def test_lineage_lists_the_child_of_each_merged_pass(client, fuel_pass):
    portions = split_pass(client, fuel_pass)
    response = client.post("/passes/merge", {"passIds": [portion.id for portion in portions]})

    merged_pass = FuelPass.objects.get(id=response.json()["id"])

    assert [list_children(portion) for portion in portions] == [[merged_pass], [merged_pass]]


def test_a_pass_page_shows_its_ledger(support, fuel_pass, redemption):
    page = read_page(support, build_record_url(fuel_pass))

    assert '"Litres">−8.0 L</td>' in page
    assert '"Cost">−$12.80</td>' in page


def test_a_customers_name_stays_text(support):
    customer = UserFactory(display_name="<b>Tariro</b>")

    assert "<b>Tariro" not in read_page(support, build_record_url(customer))


@pytest.mark.parametrize("query", ["mary's", "Mary’s", "  TAXIS mary "])
def test_a_name_finds_its_customer(support, query):
    customer = UserFactory(display_name="Mary’s Taxis")

    assert search(support, query).url == build_record_url(customer)


def test_a_lists_search_treats_apostrophes_as_equal(support):
    StationFactory(name="St Mary’s Fuels")

    assert "St Mary’s Fuels" in read_page(support, "/admin/stations/station/?q=Mary's")


def test_a_wallet_number_finds_the_purchase_that_it_paid_for(support, fuel_pass):
    Purchase.objects.update(wallet_phone="+263771234567")

    assert search(support, "0771234567").url == build_record_url(fuel_pass.purchase)


def test_a_receipt_number_finds_its_record(support, user, fuel_pass):
    receipt_number = f"r-{user.activity.get().id:08d}"

    assert search(support, receipt_number).url == build_record_url(fuel_pass.purchase)


@pytest.mark.parametrize(("customer_count", "has_notice"), [(25, False), (26, True)])
def test_a_search_says_when_it_leaves_matches_out(support, customer_count, has_notice):
    UserFactory.create_batch(customer_count, display_name="Tendai Moyo")

    assert ("More records match" in search(support, "moyo").text) is has_notice
