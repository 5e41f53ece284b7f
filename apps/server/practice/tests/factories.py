from datetime import UTC, datetime
from uuid import uuid4

import factory
from django.utils import timezone

from practice.models import Hole, Putt, Round, Session

# Earlier than the timestamps of `dev.payloads`, so that a payload replaces a factory's record.
FACTORY_TIMESTAMP = datetime(2027, 1, 1, tzinfo=UTC)


class SyncedRecordFactory(factory.django.DjangoModelFactory):
    id = factory.LazyFunction(uuid4)
    updated_at = FACTORY_TIMESTAMP

    @factory.lazy_attribute
    def revision(self):
        self.user.refresh_from_db(fields=["revision"])
        self.user.revision += 1
        self.user.save(update_fields=["revision"])
        return self.user.revision


class SessionFactory(SyncedRecordFactory):
    class Meta:
        model = Session

    user = factory.SubFactory("accounts.tests.factories.UserFactory")
    kind = "camera"
    started_at = FACTORY_TIMESTAMP


class PuttFactory(SyncedRecordFactory):
    class Meta:
        model = Putt

    class Params:
        is_failed = factory.Trait(
            status="failed", speed_mps=None, start_angle_deg=None, distance_m=None, offline_cm=None
        )

    session = factory.SubFactory(SessionFactory)
    user = factory.SelfAttribute("session.user")
    index = 1
    status = "analysed"
    target_distance_m = 3
    stimp_ft = 9
    speed_mps = 2
    start_angle_deg = 0
    distance_m = 3.3
    offline_cm = 0
    created_at = factory.LazyFunction(timezone.now)


class RoundFactory(SyncedRecordFactory):
    class Meta:
        model = Round

    session = factory.SubFactory(SessionFactory, kind="green")
    user = factory.SelfAttribute("session.user")
    mode = "play18"
    state = "in_progress"
    seed = 1
    speed_level = 3
    stimp_ft = 9
    slope = "flat"
    firmness = "medium"


class HoleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Hole

    round = factory.SubFactory(RoundFactory)
    number = 1
    distance_m = 3
    slope_pct = 0
    slope_side = "left"
    putt_ids = []
    aim_offsets_deg = []
    holed = False
    is_conceded = False
