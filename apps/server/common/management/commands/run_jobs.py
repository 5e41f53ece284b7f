from typing import Any

from django.conf import settings
from django.core.management import BaseCommand
from django.utils.module_loading import import_string


class Command(BaseCommand):
    help = "Runs every scheduled job once in this process, without a broker."

    def handle(self, *args: Any, **options: Any) -> None:
        for task_name in settings.CELERY_BEAT_SCHEDULE:
            import_string(task_name)()
            self.stdout.write(f"Ran {task_name}.")
