"""How the ledger records the litres that left a pump."""

from django.db.models import F

from zadza.ledger.models import EntryKind

DISPENSING_KINDS = [EntryKind.REDEMPTION, EntryKind.REVERSAL]
DISPENSED_LITRES = F("owed_litres") + F("written_off_litres") - F("litres")
