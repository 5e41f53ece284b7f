from celery import shared_task

from clips import cleanup


@shared_task
def discard_abandoned_uploads() -> None:
    cleanup.discard_abandoned_uploads()


@shared_task
def delete_orphaned_clips() -> None:
    cleanup.delete_orphaned_clips()
