from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY

from dev.demo_data.operators import create_operator
from zadza.back_office.presentation import build_record_url

OPERATOR_BACKEND = "zadza.back_office.access.backend.OperatorBackend"


def create_operator_client(role):
    """Return a browser in which an operator with `role` has passed both factors."""
    client = Client()
    client.operator = create_operator(role.lower(), role)
    client.force_login(client.operator, OPERATOR_BACKEND)
    session = client.session
    session[DEVICE_ID_SESSION_KEY] = client.operator.totpdevice_set.get().persistent_id
    session.save()
    return client


def build_operation_url(record, name):
    return build_record_url(record).replace("/change/", f"/{name}/")


def run_operation(client, record, name, **values):
    return client.post(build_operation_url(record, name), {"reason": "Case 114", **values})


def get_opened_facts(response):
    return {"opened-facts": response.context["opened_facts"]}


def open_operation(client, record, name):
    """Return a function that submits the operation's form as it is now."""
    opened_facts = get_opened_facts(client.get(build_operation_url(record, name)))
    return lambda **values: run_operation(client, record, name, **opened_facts, **values)


def get_form_errors(response):
    context = response.context
    form = context["adminform"].form if "adminform" in context else context["form"]
    return {name: messages[0] for name, messages in form.errors.items()}


def read_page(client, url):
    response = client.get(url)
    assert response.status_code == 200
    return response.text
