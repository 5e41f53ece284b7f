from typing import TypeVar
from uuid import UUID

from accounts.models import User
from common.errors import NotFoundError
from sync.errors import RecordDeletedError
from sync.models import SyncedRecord, Tombstone

RecordT = TypeVar("RecordT", bound=SyncedRecord)


def find_record(model: type[RecordT], *, user: User, record_id: UUID) -> RecordT | None:
    """Return the user's record, or None if `record_id` is unused.

    Raises RecordDeletedError if the user deleted it, and NotFoundError if another user owns it.
    """
    record = model._default_manager.filter(id=record_id).first()
    if record and record.user_id != user.id:
        raise NotFoundError
    tombstones = Tombstone.objects.filter(
        user=user, record_type=model.record_type, record_id=record_id
    )
    if record is None and tombstones.exists():
        raise RecordDeletedError(f"The {model.record_type} {record_id} has been deleted.")
    return record


def get_record(model: type[RecordT], *, user: User, record_id: UUID) -> RecordT:
    """Like `find_record`, but an unused `record_id` raises NotFoundError too."""
    record = find_record(model, user=user, record_id=record_id)
    if record is None:
        raise NotFoundError
    return record
