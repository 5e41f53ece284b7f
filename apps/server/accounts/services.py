from django.db import transaction
from django.utils import timezone

from accounts.models import IssuedRefreshToken, SignInChallenge, User
from clips.cleanup import delete_orphaned_clips
from clips.models import Clip
from common.jobs import enqueue_after_commit
from practice.models import Session
from sync.notifications import announce_account_deletion
from sync.services import lock_account


def update_account(*, user: User, **profile: str) -> User:
    for name, value in profile.items():
        setattr(user, name, value)
    user.save(update_fields=profile)
    return user


@transaction.atomic
def delete_account(*, user: User) -> None:
    """End access and release the email address. `purge_deleted_accounts` removes the data."""
    # Sign-in locks the challenge before the user, and the same order here avoids a deadlock.
    SignInChallenge.objects.filter(email=user.email).delete()
    user = lock_account(user=user)
    user.is_active = False
    user.email = None
    user.save(update_fields=["is_active", "email"])
    announce_account_deletion(user_id=user.id)
    enqueue_after_commit("accounts.tasks.purge_deleted_accounts")


def purge_deleted_accounts() -> None:
    for user in User.objects.filter(is_active=False):
        # One session at a time, because Django loads every cascaded row into memory.
        for session in Session.objects.filter(user=user).only("id"):
            session.delete()
        delete_orphaned_clips()
        # A clip remains after a storage error, or while another worker deletes it.
        if not Clip.objects.filter(user=user).exists():
            user.delete()


def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInChallenge.objects.filter(
        code_expires_at__lte=now, failures_expire_at__lte=now, requests_expire_at__lte=now
    ).delete()
    IssuedRefreshToken.objects.filter(expires_at__lte=now).delete()
