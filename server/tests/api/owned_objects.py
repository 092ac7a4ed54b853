from datetime import date
from decimal import Decimal

from django.utils import timezone

from tests.factories import buy_pass
from tests.helpers import issue_pass_code, post_redemption
from zadza.accounts.models import Passkey, Session
from zadza.accounts.one_time_codes import send_code
from zadza.activity.models import Statement
from zadza.fleets.batches import BatchRow, send_batch
from zadza.profiles.scheduled_changes import schedule_number_change
from zadza.purchases.models import SavedPaymentMethod
from zadza.redemptions.pump_codes import create_pump_code
from zadza.redemptions.station_attendants import StationAttendant
from zadza.stations.attendants import create_invite
from zadza.stations.managers import add_manager
from zadza.transfers.sending import send_fuel


def create_path_parameters(owner, attendant):
    """Return a real object of `owner` for each path parameter in openapi.yaml."""
    fuel_pass, sent_pass = buy_pass(owner), buy_pass(owner)
    transfer = send_fuel(
        sender_id=owner.id, pass_id=sent_pass.id, litres=Decimal(20), to_phone="+263779999999"
    )
    passkey = Passkey.objects.create(user=owner, credential_id=b"1", public_key=b"1", sign_count=0)
    recipient = owner.recipients.create(name="Farai", phone="+263778888888")
    buy_pass(owner, grade="diesel")
    rows = [BatchRow(recipient.id, Decimal(20))]
    batch = send_batch(owner_id=owner.id, kind="driver_pass", grade="diesel", rows=rows)
    case = owner.cases.create(topic="other", subject_id=fuel_pass.id)
    payout = owner.payouts.create(amount=1, method="ecocash", payable_from=timezone.now())
    add_manager(station_id=attendant.station_id, user_id=owner.id)
    return {
        "attendant_id": attendant.id,
        "invite_id": create_invite(attendant.station).id,
        "line_id": 1,
        "station_id": attendant.station_id,
        "case_id": case.id,
        "payout_id": payout.id,
        "batch_id": batch.id,
        "recipient_id": recipient.id,
        "change_id": schedule_number_change(owner.id, "+263777777777").id,
        "code_id": send_code("sign_in", owner.phone, language="en", client_address="").id,
        "entry_id": owner.activity.first().id,
        "pass_id": fuel_pass.id,
        "passkey_id": passkey.id,
        "provider": "google",
        "pump_code_id": create_pump_code(StationAttendant(attendant, attendant.station)).id,
        "purchase_id": fuel_pass.purchase.id,
        "redemption_id": post_redemption(attendant, issue_pass_code(fuel_pass), 1).json()["id"],
        "saved_method_id": SavedPaymentMethod.objects.create(user=owner, method="ecocash").id,
        "session_id": Session.objects.create(user=owner).id,
        "statement_id": Statement.objects.create(user=owner, month=date(2027, 1, 1)).id,
        "token": transfer.claim_token,
    }
