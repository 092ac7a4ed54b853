from typing import Any
from urllib.parse import parse_qsl

from django import template
from django.contrib.admin.views.main import PAGE_VAR
from django.template.loader import render_to_string

from zadza.back_office.admin.date_filter import DateFilter
from zadza.back_office.presentation import remove_forbidden_link

register = template.Library()
register.filter(remove_forbidden_link)


@register.simple_tag
def render_filter(changelist: Any, list_filter: Any) -> str:
    choices = list(list_filter.choices(changelist))
    # The first choice is "All".
    selection = next((choice["display"] for choice in choices[1:] if choice["selected"]), None)
    context = {"title": list_filter.title, "choices": choices, "selection": selection}
    if not isinstance(list_filter, DateFilter):
        return render_to_string("back_office/parts/filter.html", context)
    other_query = changelist.get_query_string(remove=list_filter.expected_parameters())
    context.update(
        form=list_filter.form,
        other_parameters=parse_qsl(other_query.removeprefix("?")),
        selection=list_filter.describe_range(),
    )
    return render_to_string("back_office/parts/date_filter.html", context)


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
