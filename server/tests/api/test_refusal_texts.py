"""Every refusal that a user can meet has a text in the app, which `locales.test.js` then
requires in each language.
"""

import ast
import json
import re

from django.conf import settings

from zadza.passes.models import PassStatus
from zadza.profiles.page_texts import ERROR_TEXTS as WEB_PAGE_TEXTS
from zadza.transfers.models import TransferStatus

SOURCE_DIRECTORY = settings.BASE_DIR / "zadza"
APP_TEXT_DIRECTORY = settings.BASE_DIR.parent / "src" / "locales" / "en"
CODE_ARGUMENTS = {"code", "error_code"}
CODE_PATTERN = re.compile(r"[a-z]+(_[a-z0-9]+)*")

# Only a client that breaks the protocol gets these.
PROTOCOL_CODES = {
    "idempotency_key_reused",
    "invalid_action_deadline",
    "invalid_cursor",
    "invalid_idempotency_key",
    "json_too_deep",
    "malformed_json",
    "redemption_id_reused",
}
# The app handles these by other means than `errors.<code>`.
HANDLED_CODES = {"device_key_unusable", "invalid_input"}
# Only the back office, which is in English, calls the services that raise these.
OPERATOR_CODES = {
    "already_manager",
    "case_answered",
    "chargeback_refused",
    "conflict_not_open",
    "debt_settled",
    "deposit_confirmed",
    "deposit_reversed",
    "fill_not_held",
    "fuel_moved",
    "grade_unknown",
    "owner_unknown",
    "payout_not_payable",
    "purchase_closed",
    "record_not_open",
    "review_closed",
    "statement_carried",
    "statement_differs",
    "statement_paid",
    "transfer_not_returnable",
    "transfer_used",
}
WEB_PAGE_CODES = {"invalid_phone", "no_account"}


def list_server_codes():
    """Map each literal code to the source file that has it. The back office shows English."""
    return {
        code: str(path.relative_to(SOURCE_DIRECTORY))
        for path in sorted(SOURCE_DIRECTORY.rglob("*.py"))
        if "back_office" not in path.parts
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8")))
        if (code := _find_code(node))
    }


def list_app_codes():
    namespaces = (json.loads(path.read_bytes()) for path in APP_TEXT_DIRECTORY.glob("*.json"))
    keys = (key for namespace in namespaces for key in namespace.get("errors", {}))
    return {key.removesuffix("_other") for key in keys}


def _find_code(node):
    """A code is an error's first argument or `code=`, or a permission class's `code`."""
    match node:
        case ast.Call(args=[ast.Constant(str(code)), *_]) if _is_error_call(node):
            return code if CODE_PATTERN.fullmatch(code) else None
        case ast.Call(keywords=keywords) if "ValidationError" not in ast.unparse(node.func):
            values = (keyword.value for keyword in keywords if keyword.arg in CODE_ARGUMENTS)
            return next((value.value for value in values if isinstance(value, ast.Constant)), None)
        case ast.Assign(targets=[ast.Name("code")], value=ast.Constant(str(code))):
            return code
    return None


def _is_error_call(call):
    return re.search(r"(Error|__init__)$", ast.unparse(call.func))


def test_every_code_that_a_user_can_meet_has_a_text():
    known_codes = list_app_codes() | PROTOCOL_CODES | HANDLED_CODES | OPERATOR_CODES
    known_codes |= WEB_PAGE_CODES & WEB_PAGE_TEXTS.keys()

    missing = {code: path for code, path in list_server_codes().items() if code not in known_codes}

    assert missing == {}


def test_every_code_that_is_built_from_a_status_has_a_text():
    codes = {f"pass_{status}" for status in PassStatus if status != PassStatus.ACTIVE}
    codes |= {f"transfer_{status}" for status in TransferStatus if status != TransferStatus.PENDING}

    assert codes - list_app_codes() == set()


def test_every_exempt_code_is_found_in_the_source():
    exempt_codes = PROTOCOL_CODES | HANDLED_CODES | OPERATOR_CODES | WEB_PAGE_CODES

    assert exempt_codes - list_server_codes().keys() == set()
