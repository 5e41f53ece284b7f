"""Reads a page of a user's change feed."""

from dataclasses import dataclass
from typing import TypeVar

from django.db.models import QuerySet

from accounts.models import User
from practice.models import Putt, Round, Session
from sync.models import FeedEntry, Tombstone

EntryT = TypeVar("EntryT", bound=FeedEntry)

FEED_MODELS: list[type[FeedEntry]] = [Session, Putt, Round, Tombstone]


@dataclass(frozen=True)
class ChangePage:
    sessions: list[Session]
    putts: list[Putt]
    rounds: list[Round]
    tombstones: list[Tombstone]
    revision: int
    has_more: bool


def get_change_page(*, user: User, since_revision: int, limit: int) -> ChangePage:
    """Return the first `limit` changes after `since_revision`.

    `user.revision` was read before these queries and bounds all of them. A row that changes
    between two queries gets a higher revision, and so appears in a later page.
    """
    if since_revision > user.revision:
        # The cursor predates a database restore, so it says nothing about the current rows.
        since_revision = 0

    revisions = _list_next_revisions(user, since_revision, limit + 1)
    has_more = len(revisions) > limit
    last_revision = revisions[limit - 1] if has_more else user.revision

    def filter_page(model: type[EntryT]) -> QuerySet[EntryT]:
        return _filter_entries(model, user, since_revision, last_revision)

    sessions = list(filter_page(Session))
    putts = list(filter_page(Putt))
    rounds = list(filter_page(Round).prefetch_related("holes"))
    # A session edited after its putts belongs to a later page, but clients need parents first.
    parent_ids = {putt.session_id for putt in putts} | {round_.session_id for round_ in rounds}
    parents = Session.objects.filter(id__in=parent_ids - {session.id for session in sessions})
    sessions += [parent for parent in parents if parent.revision > last_revision]
    return ChangePage(
        sessions=sessions,
        putts=putts,
        rounds=rounds,
        tombstones=list(filter_page(Tombstone)),
        revision=last_revision,
        has_more=has_more,
    )


def _list_next_revisions(user: User, since_revision: int, count: int) -> list[int]:
    revisions: list[int] = []
    for model in FEED_MODELS:
        entries = _filter_entries(model, user, since_revision, user.revision)
        revisions += entries.values_list("revision", flat=True)[:count]
    return sorted(revisions)[:count]


def _filter_entries(
    model: type[EntryT], user: User, since_revision: int, last_revision: int
) -> QuerySet[EntryT]:
    return model._default_manager.filter(
        user=user, revision__gt=since_revision, revision__lte=last_revision
    ).order_by("revision")
