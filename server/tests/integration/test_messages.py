from tests.helpers import transactional
from tests.integration.stack import list_sms_parts, wait_until
from tests.production.processes import run_management_command

pytestmark = transactional


def run_on_server(deployment, source):
    """Run Python in a process with the production settings, so that the worker delivers."""
    run_management_command(deployment.environment, "shell", "-c", source).check_returncode()


def queue_sms(deployment, phone, text):
    source = f"from zadza.notifications.sms import *; queue_sms(phone={phone!r}, text={text!r})"
    run_on_server(deployment, source)


def receive_sign_in_code(deployment, phone):
    deployment.client.post("/auth/otp/request", json={"phone": phone}).raise_for_status()
    [text] = wait_until(lambda: list_sms_parts(deployment.directory, phone))
    return text[:6]


def test_the_code_that_the_smsc_receives_signs_in(deployment):
    phone = "+263771230001"
    code = receive_sign_in_code(deployment, phone)

    response = deployment.client.post("/auth/otp/verify", json={"phone": phone, "code": code})

    assert response.json()["user"]["phone"] == phone


def test_no_log_holds_the_text_or_the_number_of_an_sms(deployment):
    receive_sign_in_code(deployment, "+263771230002")
    wait_until(lambda: "Sent SMS" in deployment.read_logs())

    assert "is your Zadza code" not in deployment.read_logs()
    assert "771230002" not in deployment.read_logs()


def test_a_long_sms_arrives_whole(deployment):
    phone, text = "+263771230003", " ".join(map(str, range(100))) + " end"

    queue_sms(deployment, phone, text)

    wait_until(lambda: "end" in "".join(list_sms_parts(deployment.directory, phone)))
    assert "".join(list_sms_parts(deployment.directory, phone)) == text


def test_160_characters_with_an_apostrophe_and_an_accent_are_one_sms(deployment):
    phone = "+263771230004"

    queue_sms(deployment, phone, "René’s".ljust(160, "x"))

    parts = wait_until(lambda: list_sms_parts(deployment.directory, phone))
    assert parts == ["René's".ljust(160, "x")]


def test_a_mail_and_its_file_pass_starttls_and_the_password(deployment):
    run_on_server(
        deployment,
        "from zadza.notifications.mail import *; "
        "queue_mail(to='owner@stations.example', subject='Mary’s statement', body='Attached.', "
        "attachment_name='week.csv', attachment_content='Grade,Litres,Café'.encode('utf-8-sig'))",
    )

    [mail] = wait_until(lambda: deployment.mails)

    [attachment] = mail.iter_attachments()
    assert mail["Subject"] == "Mary’s statement"
    assert attachment.get_payload(decode=True) == "Grade,Litres,Café".encode("utf-8-sig")
