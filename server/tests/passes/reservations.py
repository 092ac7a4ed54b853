from tests.factories import create_attendant
from tests.helpers import issue_pass_code, post_lookup


def reserve_pass(fuel_pass):
    assert post_lookup(create_attendant(), issue_pass_code(fuel_pass)).status_code == 200
