from typing import Any

from django.contrib.auth.models import User
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from zadza.back_office.access.operators import assign_roles, start_setup
from zadza.back_office.access.roles import ADMINISTRATOR
from zadza.back_office.log import log_sign_in_change


class Command(BaseCommand):
    help = (
        "Creates an administrator, and prints the one-time link at which they choose a password "
        "and enrol an authenticator app."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("username", type=str.lower)
        parser.add_argument(
            "--reset",
            action="store_true",
            help="Void an existing operator's password and authenticator, and print a new link.",
        )

    @transaction.atomic
    def handle(self, *args: Any, username: str, reset: bool, **options: Any) -> None:
        operator = User.objects.filter(username=username).first()
        if operator and not reset:
            raise CommandError(f"Operator {username} exists. Pass --reset to replace the sign-in.")
        if reset and not (operator and operator.is_active):
            raise CommandError(f"No active operator has the username {username}.")
        operator = operator or _create_administrator(username)
        link = start_setup(operator)
        action = "Reset sign-in" if reset else "Add administrator"
        log_sign_in_change(operator, f"{action}, with the create_operator command on the server.")
        self.stdout.write(f"Open this link within 24 hours. It works once.\n{link}")


def _create_administrator(username: str) -> User:
    operator = User(username=username)
    try:
        operator.full_clean(exclude=["password"])
    except ValidationError as error:
        raise CommandError(error.messages[0]) from None
    operator.save()
    assign_roles(operator, [ADMINISTRATOR])
    return operator
