"""PostgreSQL cannot store a NUL, and UTF-8 cannot encode a lone surrogate."""

import json
import re
from urllib.parse import quote

import pytest
import yaml
from django.conf import settings
from django.db import transaction

from dev.fixtures import assign_station
from tests.api.owned_objects import create_path_parameters
from tests.factories import StationFactory
from tests.helpers import create_client

DOCUMENT = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
PAGE_PATHS = ["/card-payments/{token}", "/claim/{token}"]


def build_value(schema, text):
    """Return a value of the shape of `schema`, with `text` in place of every scalar."""
    match schema:
        case {"$ref": reference}:
            return build_value(DOCUMENT["components"]["schemas"][reference.split("/")[-1]], text)
        case {"allOf": [first_schema, *_]}:
            return build_value(first_schema, text)
        case {"properties": properties}:
            return {name: build_value(child, text) for name, child in properties.items()}
        case {"items": item_schema}:
            return [build_value(item_schema, text)]
        case {"type": "object"}:
            return {text: text}
    return text


def list_requests(text, path_parameters):
    """Yield `(method, url, body)` with `text` in each operation's body, query or path."""
    quoted_text = quote(text, errors="surrogatepass")
    for path, operations in DOCUMENT["paths"].items():
        url = path.format(**path_parameters)
        for method, operation in operations.items():
            if content := operation.get("requestBody", {}).get("content"):
                schema = content["application/json"]["schema"]
                yield method, url, json.dumps(build_value(schema, text))
            for parameter in operation.get("parameters", []):
                if parameter["in"] == "query":
                    yield method, f"{url}?{parameter['name']}={quoted_text}", ""
            if "{" in path:
                yield method, re.sub("{.*?}", quoted_text, path), ""
    for path in PAGE_PATHS:
        yield "get", path.format(token=quoted_text), ""


@pytest.mark.parametrize("text", ["a\0b", "a\ud800b"], ids=["NUL", "lone surrogate"])
def test_no_operation_has_a_server_error(user, attendant, text):
    path_parameters = create_path_parameters(user, attendant)
    client = create_client(assign_station(user, StationFactory()))
    client.raise_request_exception = False
    failed_requests = []

    for method, url, body in list_requests(text, path_parameters):
        with transaction.atomic():
            if client.generic(method, url, body, "application/json").status_code >= 500:
                failed_requests.append(f"{method} {url}")
            transaction.set_rollback(True)

    assert failed_requests == []
