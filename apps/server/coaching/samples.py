"""The input of the coaching model."""

from dataclasses import dataclass
from uuid import UUID

from django.db import models


class Band(models.TextChoices):
    SHORT = "short"
    MEDIUM = "medium"
    LONG = "long"


BAND_MIN_DISTANCE_M = {Band.SHORT: 0, Band.MEDIUM: 2, Band.LONG: 5}


@dataclass(frozen=True)
class Sample:
    """One analysed putt."""

    session_id: UUID
    weight: float
    target_distance_m: float
    speed_mps: float
    start_angle_deg: float
    tempo_ratio: float | None

    @property
    def band(self) -> Band:
        return next(
            band for band in reversed(Band) if self.target_distance_m >= BAND_MIN_DISTANCE_M[band]
        )


def compute_recency_weight(*, age_days: float, window_days: int) -> float:
    """Return a weight that halves every half window."""
    return float(0.5 ** (2 * max(age_days, 0) / window_days))
