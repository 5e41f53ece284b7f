from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from accounts.models import User
from coaching.samples import Sample, compute_recency_weight
from practice.models import DrillType, Putt, PuttStatus, SessionKind

MAX_SAMPLE_COUNT = 5000
MAX_CLOCK_SKEW = timedelta(days=1)


def list_samples(*, user: User, window_days: int) -> list[Sample]:
    """Return the newest putts of the window, except those whose aim or speed varies on purpose."""
    now = timezone.now()
    putts = (
        Putt.objects.filter(
            user=user,
            created_at__range=(now - timedelta(days=window_days), now + MAX_CLOCK_SKEW),
            status=PuttStatus.ANALYSED,
            speed_mps__gt=0,
            session__kind=SessionKind.CAMERA,
        )
        .exclude(session__drill_type=DrillType.LADDER)
        .order_by("-created_at")
        .values_list(
            "session_id",
            "created_at",
            "target_distance_m",
            "speed_mps",
            "start_angle_deg",
            "backstroke_ms",
            "forward_ms",
            named=True,
        )
    )
    return [_build_sample(putt, now, window_days) for putt in putts[:MAX_SAMPLE_COUNT]]


def _build_sample(putt: Any, now: datetime, window_days: int) -> Sample:
    age_days = (now - putt.created_at) / timedelta(days=1)
    has_tempo = putt.backstroke_ms is not None and putt.forward_ms is not None
    return Sample(
        session_id=putt.session_id,
        weight=compute_recency_weight(age_days=age_days, window_days=window_days),
        target_distance_m=putt.target_distance_m,
        speed_mps=putt.speed_mps,
        start_angle_deg=putt.start_angle_deg,
        tempo_ratio=putt.backstroke_ms / putt.forward_ms if has_tempo else None,
    )
