from typing import Any

from django import template
from django.contrib.admin.views.main import PAGE_VAR

register = template.Library()


@register.inclusion_tag("back_office/parts/filter.html")
def render_filter(changelist: Any, list_filter: Any) -> dict[str, Any]:
    choices = list(list_filter.choices(changelist))
    # The first choice is "All".
    selection = next((choice["display"] for choice in choices[1:] if choice["selected"]), None)
    return {"title": list_filter.title, "choices": choices, "selection": selection}


@register.inclusion_tag("back_office/parts/pagination.html")
def render_pagination(changelist: Any) -> dict[str, Any]:
    paginator = changelist.paginator
    page = paginator.get_page(changelist.page_num)
    previous_url = changelist.get_query_string({PAGE_VAR: page.number - 1})
    next_url = changelist.get_query_string({PAGE_VAR: page.number + 1})
    return {
        "row_range": f"{page.start_index():,} to {page.end_index():,}",
        "row_count": f"{paginator.count:,}",
        "is_capped": paginator.is_capped,
        "previous_url": previous_url if page.has_previous() else None,
        "next_url": next_url if page.has_next() else None,
    }
