"""Writes to the change feed.

A write transaction calls `lock_account` first and passes the returned user to the other
functions. The lock makes a user's revisions commit in order, which a sequence does not, so a
reader that has seen revision N can never miss a lower one.
"""

from collections.abc import Sequence
from uuid import UUID

from django.db import IntegrityError
from psycopg.errors import UniqueViolation

from accounts.errors import AccountDeletedError
from accounts.models import User
from common.errors import NotFoundError
from sync.models import RecordType, SyncedRecord, Tombstone
from sync.notifications import announce_revision


def lock_account(*, user: User) -> User:
    """Return the current row of `user`, locked until the transaction ends."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user.id, is_active=True)
    except User.DoesNotExist as error:
        raise AccountDeletedError from error


def save_record(*, locked_user: User, record: SyncedRecord, is_new: bool) -> None:
    record.user = locked_user
    record.revision = _allocate_revisions(locked_user, 1).start
    try:
        record.save(force_insert=is_new, force_update=not is_new)
    except IntegrityError as error:
        # Another user inserted the same id after the caller's ownership check.
        if isinstance(error.__cause__, UniqueViolation):
            raise NotFoundError from error
        raise


def create_tombstones(*, locked_user: User, records: Sequence[tuple[RecordType, UUID]]) -> None:
    revisions = _allocate_revisions(locked_user, len(records))
    Tombstone.objects.bulk_create(
        Tombstone(user=locked_user, record_type=record_type, record_id=record_id, revision=revision)
        for (record_type, record_id), revision in zip(records, revisions, strict=True)
    )


def _allocate_revisions(locked_user: User, count: int) -> range:
    first_revision = locked_user.revision + 1
    locked_user.revision += count
    locked_user.save(update_fields=["revision"])
    announce_revision(user_id=locked_user.id, revision=locked_user.revision)
    return range(first_revision, first_revision + count)
