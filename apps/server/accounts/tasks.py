from celery import shared_task

from accounts import services


@shared_task
def delete_expired_credentials() -> None:
    services.delete_expired_credentials()


@shared_task
def purge_deleted_accounts() -> None:
    services.purge_deleted_accounts()
