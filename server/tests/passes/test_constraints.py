import re

import pytest
from django.db import IntegrityError

from zadza.credits.models import Credit
from zadza.passes.models import FuelPass


@pytest.mark.parametrize("field_name", ["remaining_litres", "remaining_cost"])
def test_database_refuses_a_negative_pass_balance(fuel_pass, field_name):
    with pytest.raises(IntegrityError, match="pass_balance_is_in_range"):
        FuelPass.objects.filter(id=fuel_pass.id).update(**{field_name: -1})


def test_database_refuses_negative_credit(user):
    with pytest.raises(IntegrityError, match="credit_is_not_negative"):
        Credit.objects.update_or_create(user=user, defaults={"balance": -1})


def test_short_code_is_ten_crockford_characters(fuel_pass):
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{10}", fuel_pass.short_code)
