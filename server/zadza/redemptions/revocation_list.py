from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from zadza.passes.models import CodeRevocation
from zadza.passes.offline_tokens import TOKEN_LIFETIME

PAGE_SIZE = 1000
# Ids are assigned before commit, so a row can appear behind a higher id for this long.
COMMIT_WINDOW = timedelta(minutes=1)


@dataclass(frozen=True)
class RevocationPage:
    results: list[CodeRevocation]
    # The cursor of the next page, or None on the last page.
    next: int | None
    # The cursor from which to ask for later changes. The newest entries are then sent again.
    resume_cursor: int


def load_revocation_page(cursor: int) -> RevocationPage:
    now = timezone.now()
    revocations = CodeRevocation.objects.filter(id__gt=cursor, revoked_at__gt=now - TOKEN_LIFETIME)
    rows = list(revocations.order_by("id")[:PAGE_SIZE])
    settled_ids = [row.id for row in rows if row.revoked_at < now - COMMIT_WINDOW]
    has_more = len(rows) == PAGE_SIZE and bool(settled_ids)
    resume_cursor = max(settled_ids, default=cursor)
    return RevocationPage(rows, resume_cursor if has_more else None, resume_cursor)
