"""Starts nginx and Kannel from the files in `deploy/`, with only ports and paths replaced."""

import os
import re
import shutil
import subprocess
import time
from contextlib import contextmanager
from urllib.parse import unquote_plus

from django.conf import settings

from benchmarks.processes import find_free_port, wait_for_port

TIMEOUT_SECONDS = 20
PROGRAM_PATH = os.pathsep.join([os.environ["PATH"], "/usr/sbin", "/usr/lib/kannel/test"])
KANNEL_LOGIN = {"KANNEL_USERNAME": "zadza", "KANNEL_PASSWORD": "replace-sendsms-password"}

NGINX_MAIN_CONFIGURATION = """
daemon off;
master_process off;
pid nginx.pid;
events {}
http {
    client_body_temp_path temp;
    fastcgi_temp_path temp;
    proxy_temp_path temp;
    scgi_temp_path temp;
    uwsgi_temp_path temp;
    include zadza.conf;
}
"""


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No result in {TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)
    return value


@contextmanager
def run_program(arguments, output_path, *, port=None, environment=None):
    program = shutil.which(arguments[0], path=PROGRAM_PATH)
    assert program, f"{arguments[0]} is missing: install nginx-light, kannel and kannel-extras"
    with (
        output_path.open("w") as output,
        subprocess.Popen(
            [program, *map(str, arguments[1:])],
            env=environment,
            cwd=settings.BASE_DIR,
            stdin=subprocess.PIPE,
            stdout=output,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            if port:
                wait_for_port(port)
            yield
        finally:
            process.kill()


def create_certificate(directory):
    """Write a self-signed `certificate.pem` for 127.0.0.1, and its `key.pem`."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 "
        "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)


def copy_configuration(name, destination, replacements):
    text = (settings.BASE_DIR / "deploy" / name).read_text()
    assert all(old in text for old in replacements)
    pattern = "|".join(map(re.escape, replacements))
    destination.write_text(re.sub(pattern, lambda match: str(replacements[match[0]]), text))


@contextmanager
def run_nginx(directory, *, certificate_directory, http_port, socket_port):
    """Yield the TLS port. The logs are written to `directory`."""
    tls_port = find_free_port()
    replacements = {
        "listen 80": f"listen 127.0.0.1:{find_free_port()}",
        "listen 443": f"listen 127.0.0.1:{tls_port}",
        ":8000": f":{http_port}",
        ":8001": f":{socket_port}",
        "/etc/ssl/zadza": certificate_directory,
        "/var/log/nginx": directory,
    }
    copy_configuration("nginx.conf", directory / "zadza.conf", replacements)
    (directory / "nginx.conf").write_text(NGINX_MAIN_CONFIGURATION)
    arguments = ["nginx", "-p", directory, "-c", "nginx.conf", "-e", directory / "nginx-error.log"]
    with run_program(arguments, directory / "nginx.log", port=tls_port):
        yield tls_port


@contextmanager
def run_kannel(directory):
    """Yield the sendsms URL. The fake SMSC writes what it receives to `smsc.txt`."""
    admin_port, box_port, sendsms_port, smsc_port = (find_free_port() for _ in range(4))
    (directory / "spool").mkdir()
    (directory / "smsc.conf").write_text(
        f"group = smsc\nsmsc = fake\nport = {smsc_port}\nconnect-allow-ip = 127.0.0.1\n"
    )
    replacements = {
        "13000": admin_port,
        "13001": box_port,
        "13013": sendsms_port,
        "/etc/kannel": directory,
        "/var/log/kannel": directory,
        "/var/spool/kannel": directory / "spool",
    }
    path = directory / "kannel.conf"
    copy_configuration("kannel.conf", path, replacements)
    smsc_arguments = ["fakesmsc", "-H", "127.0.0.1", "-r", smsc_port, "-m", 0, "1 2 text unused"]
    with (
        run_program(["bearerbox", "-v", 4, path], directory / "bearerbox-out.log", port=box_port),
        run_program(["smsbox", "-v", 4, path], directory / "smsbox-out.log", port=sendsms_port),
        run_program(smsc_arguments, directory / "smsc.txt"),
    ):
        yield f"http://127.0.0.1:{sendsms_port}"


def list_sms_parts(directory, phone):
    """Return the text of each SMS that the fake SMSC received for `phone`."""
    pattern = rf"Got message \d+: <\S+ {re.escape(phone)} (?:text (.*)|udh \S+ data (.*))>"
    parts = re.findall(pattern, (directory / "smsc.txt").read_text())
    return [text or unquote_plus(encoded_text) for text, encoded_text in parts]
