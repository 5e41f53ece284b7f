from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError
from django.db import connection

from dev.database import create_database_if_missing


class Command(BaseCommand):
    help = "Creates the database that DATABASE_URL names, unless it exists."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        try:
            is_created = create_database_if_missing(name)
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(
                f'Cannot use the database "{name}". Check that PostgreSQL is running and that '
                f"DATABASE_URL names a role with CREATEDB ({cause})."
            ) from error
        if is_created:
            self.stdout.write(f'Created the database "{name}".')
