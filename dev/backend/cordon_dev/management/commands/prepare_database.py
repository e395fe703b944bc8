from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection

from cordon.accounts.models import User
from cordon_dev.databases import create_database, drop_database, has_database
from cordon_dev.seed import seed_database


class Command(BaseCommand):
    help = "Create, migrate and seed the database at DATABASE_URL, each where needed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")
        parser.add_argument("--no-seed", action="store_true", help="Add no sample data.")

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        try:
            if options["recreate"]:
                drop_database(database_name)
            if not has_database(database_name):
                create_database(database_name)
        except psycopg.Error as error:
            raise CommandError(
                "Cannot open the database. Start PostgreSQL, or set DATABASE_URL to a server and "
                f"a role that may create databases. PostgreSQL said: {error}"
            ) from error
        call_command("migrate", verbosity=0)
        if not options["no_seed"] and not User.objects.exists():
            self.stdout.write("Seeding the sample company...")
            seed_database()
