from functools import cached_property
from typing import Any

from django.core.paginator import Paginator


class CappedPaginator(Paginator):
    """Pages through the first `max_count` rows only, so that no query reads a whole table."""

    max_count = 10_000
    object_list: Any

    @cached_property
    def count(self) -> int:
        return self.object_list.order_by()[: self.max_count].count()

    @property
    def is_capped(self) -> bool:
        return self.count == self.max_count
