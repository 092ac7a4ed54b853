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
    last_id = rows[-1].id if rows else cursor
    settled = CodeRevocation.objects.filter(id__lte=last_id, revoked_at__lt=now - COMMIT_WINDOW)
    resume_cursor = settled.order_by("-id").values_list("id", flat=True).first() or 0
    return RevocationPage(rows, last_id if len(rows) == PAGE_SIZE else None, resume_cursor)
