from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from cordon.administration.errors import InvalidValueError
from cordon.administration.services.users import AdminExistsError, create_first_admin
from cordon.administration.values import parse_email, parse_name


class Command(BaseCommand):
    help = "Create the first admin, who then signs in to the app with an emailed code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--name", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            email = parse_email(options["email"])
            create_first_admin(name=parse_name(options["name"]), email=email)
        except (InvalidValueError, AdminExistsError) as error:
            raise CommandError(error) from error
        self.stdout.write(f"{email} is an admin and can sign in to the app.")
