"""Reads what the release at commit 3d7c914 stored. Never regenerate these files.

The dump and both phones were captured together, with the development secrets. `issued.json` holds
what had left the system by then: a claim link's token, a printed voucher and a driver's code.
"""

import json
from datetime import UTC, datetime
from decimal import Decimal
from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).parent / "3d7c914"


def read_fixture(name):
    return json.loads((FIXTURE_DIRECTORY / name).read_text())


ISSUED = read_fixture("issued.json")
ATTENDANT_PHONE = read_fixture("attendant_phone.json")
MOTORIST_PHONE = read_fixture("motorist_phone.json")


def read_session_token(phone):
    return json.loads(phone["secureStore"]["session"])["token"]


def read_stored_value(phone, key):
    return json.loads(phone["asyncStorage"][key])["value"]


def format_timestamp(epoch_milliseconds):
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC).isoformat()


def list_queued_sync_items():
    """Return the attendant's queue as the released app sends it."""
    return [
        {
            "id": record["id"],
            "passCode": record["passCode"],
            "litres": str(Decimal(record["decilitres"]) / 10),
            "mode": record["mode"],
            "redeemedAt": format_timestamp(record["redeemedAt"]),
        }
        | ({"reversedAt": format_timestamp(record["reversedAt"])} if "reversedAt" in record else {})
        for record in read_stored_value(ATTENDANT_PHONE, "redemptionLog.v1")
        if record["status"] == "queued"
    ]
