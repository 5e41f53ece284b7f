from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from accounts.models import User


class Command(BaseCommand):
    help = "Grants premium to an account, or revokes it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true")

    def handle(self, *args: Any, **options: Any) -> None:
        email = options["email"].strip().lower()
        is_premium = not options["revoke"]
        if not User.objects.filter(email=email).update(is_premium=is_premium):
            raise CommandError(f"No account has the email {email}.")
        self.stdout.write(f"Set is_premium={is_premium} for {email}.")
