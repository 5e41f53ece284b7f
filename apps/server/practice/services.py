"""Idempotent writes of sessions, putts and rounds.

Each `put_` function returns the stored record: the upload if its `updated_at` is later than the
stored one, and the unchanged record otherwise.
"""

from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from clips.keys import build_clip_key
from common.errors import InvalidInputError, NotFoundError
from common.jobs import enqueue_after_commit
from practice.errors import SessionNotFoundError
from practice.models import Hole, Putt, Round, Session, SessionKind
from practice.models.putt import CAMERA_TARGET_DISTANCE_M
from sync.errors import RecordDeletedError
from sync.models import RecordType
from sync.selectors import find_record, get_record
from sync.services import create_tombstones, lock_account, save_record


@transaction.atomic
def put_session(*, user: User, record_id: UUID, **fields: Any) -> Session:
    user = lock_account(user=user)
    session = Session(id=record_id, **fields)
    stored = find_record(Session, user=user, record_id=record_id)
    if stored and stored.kind != session.kind:
        raise InvalidInputError(f"Cannot change from {stored.kind}.", field_name="kind")
    if stored and stored.updated_at >= session.updated_at:
        return stored

    save_record(locked_user=user, record=session, is_new=stored is None)
    return session


@transaction.atomic
def put_putt(*, user: User, record_id: UUID, **fields: Any) -> Putt:
    user = lock_account(user=user)
    putt = Putt(id=record_id, **fields)
    stored = find_record(Putt, user=user, record_id=record_id)
    _check_target_distance(putt, _get_parent_session(user, putt, stored))
    _check_clip_key(putt)
    if stored and stored.updated_at >= putt.updated_at:
        return stored

    putt.clip_remote_key = stored.clip_remote_key if stored else None
    save_record(locked_user=user, record=putt, is_new=stored is None)
    return putt


@transaction.atomic
def put_round(*, user: User, record_id: UUID, holes: list[dict[str, Any]], **fields: Any) -> Round:
    user = lock_account(user=user)
    round_ = Round(id=record_id, **fields)
    stored = find_record(Round, user=user, record_id=record_id)
    if _get_parent_session(user, round_, stored).kind != SessionKind.GREEN:
        raise InvalidInputError("Must name a session of kind green.", field_name="sessionId")
    if stored and stored.updated_at >= round_.updated_at:
        return stored

    save_record(locked_user=user, record=round_, is_new=stored is None)
    round_.holes.all().delete()
    Hole.objects.bulk_create(Hole(round=round_, **hole) for hole in holes)
    return round_


@transaction.atomic
def delete_record(model: type[Session | Putt], *, user: User, record_id: UUID) -> None:
    """Delete a record with its children. An unused id gets a tombstone against a delayed PUT."""
    user = lock_account(user=user)
    try:
        stored = find_record(model, user=user, record_id=record_id)
    except RecordDeletedError:
        return

    children = _list_children(stored) if isinstance(stored, Session) else []
    create_tombstones(locked_user=user, records=[(model.record_type, record_id), *children])
    if stored:
        stored.delete()
        enqueue_after_commit("clips.tasks.delete_orphaned_clips")


def _list_children(session: Session) -> list[tuple[RecordType, UUID]]:
    children = [*session.putts.only("id", "session"), *session.rounds.only("id", "session")]
    return [(child.record_type, child.id) for child in children]


def _get_parent_session(user: User, record: Putt | Round, stored: Putt | Round | None) -> Session:
    try:
        session = get_record(Session, user=user, record_id=record.session_id)
    except NotFoundError as error:
        raise SessionNotFoundError(field_name="sessionId") from error
    if stored and stored.session_id != session.id:
        raise InvalidInputError(f"Cannot change from {stored.session_id}.", field_name="sessionId")
    return session


def _check_target_distance(putt: Putt, session: Session) -> None:
    bounds = CAMERA_TARGET_DISTANCE_M
    if session.kind == SessionKind.CAMERA and putt.target_distance_m not in bounds:
        message = f"Must be from {bounds.minimum} to {bounds.maximum} in a camera session."
        raise InvalidInputError(message, field_name="targetDistanceM")


def _check_clip_key(putt: Putt) -> None:
    own_key = build_clip_key(putt.id)
    if putt.clip_remote_key not in (None, own_key):
        raise InvalidInputError(f"Must be null or {own_key}.", field_name="clipRemoteKey")
