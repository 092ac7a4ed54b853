import logging

from zadza.audits.comparisons import find_differences
from zadza.audits.models import LedgerAudit

logger = logging.getLogger(__name__)


def run_audit() -> LedgerAudit:
    audit = LedgerAudit.objects.create(differences=find_differences())
    for difference in audit.differences:
        logger.error("Ledger difference: %s", difference)
    return audit
