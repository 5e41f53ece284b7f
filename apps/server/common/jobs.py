from django.db import transaction
from django.utils.module_loading import import_string


def enqueue_after_commit(task_name: str) -> None:
    """Start a scheduled task early. A broker error is only logged, as the schedule repeats it."""
    transaction.on_commit(import_string(task_name).delay, robust=True)
