"""Fits the distributions of start angle, speed and tempo to a set of putts."""

import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import StatisticsError, correlation, fmean

from coaching.estimates import Estimate, Observation, Prior, estimate_distribution
from coaching.samples import Band, Sample
from coaching.scoring import HOLE_RADIUS_M, INTENDED_OVERSHOOT_M, Skill, convert_to_distance_sd_pct

AMATEUR_START_ANGLE_DEG = Prior(mean=0, sd=1.5)
# Equivalent to a distance spread of 8.5%.
AMATEUR_SPEED_PCT = Prior(mean=0, sd=4.25)
# The standard deviation, a tenth of the usual 2:1 ratio, is an assumption.
AMATEUR_TEMPO_RATIO = Prior(mean=2, sd=0.2)


@dataclass(frozen=True)
class Profile:
    """The golfer's figures in one distance band, or at all distances if `band` is None."""

    band: Band | None
    samples: Sequence[Sample]
    start_angle_deg: Estimate
    speed_pct: Estimate
    tempo_ratio: Estimate
    tempo_putt_count: int
    left_miss_count: int
    right_miss_count: int
    # The fraction of the speed's variance that the tempo ratio explains.
    tempo_speed_r_squared: float

    @property
    def putt_count(self) -> int:
        return len(self.samples)

    @property
    def distance_sd_pct(self) -> float:
        return convert_to_distance_sd_pct(self.speed_pct.sd)

    @property
    def skill(self) -> Skill:
        return Skill(self.start_angle_deg.mean, self.start_angle_deg.sd, self.speed_pct.sd)


def fit_profile(all_samples: Sequence[Sample], band: Band | None) -> Profile:
    samples = [sample for sample in all_samples if band in (None, sample.band)]
    angles = [Observation(sample.start_angle_deg, sample.weight) for sample in samples]
    tempos = [
        Observation(sample.tempo_ratio, sample.weight) for sample in samples if sample.tempo_ratio
    ]
    speed_groups = [
        [Observation(_normalize_speed(sample), sample.weight) for sample in group]
        for group in _group_by_conditions(samples)
    ]
    misses = [sample for sample in samples if _is_outside_hole(sample)]
    return Profile(
        band=band,
        samples=samples,
        start_angle_deg=estimate_distribution([angles], AMATEUR_START_ANGLE_DEG),
        speed_pct=estimate_distribution(speed_groups, AMATEUR_SPEED_PCT),
        tempo_ratio=estimate_distribution([tempos], AMATEUR_TEMPO_RATIO),
        tempo_putt_count=len(tempos),
        left_miss_count=sum(sample.start_angle_deg < 0 for sample in misses),
        right_miss_count=sum(sample.start_angle_deg > 0 for sample in misses),
        tempo_speed_r_squared=_correlate_tempo_with_speed(samples) ** 2,
    )


def _group_by_conditions(samples: Sequence[Sample]) -> list[list[Sample]]:
    """Group the putts whose speeds are comparable. The surface can differ between sessions."""
    groups = defaultdict(list)
    for sample in samples:
        groups[sample.session_id, sample.band].append(sample)
    return list(groups.values())


def _normalize_speed(sample: Sample) -> float:
    """Return the speed error in percent, up to a constant that depends only on the surface."""
    intended_roll_m = sample.target_distance_m + INTENDED_OVERSHOOT_M
    return 100 * (math.log(sample.speed_mps) - math.log(intended_roll_m) / 2)


def _is_outside_hole(sample: Sample) -> bool:
    hole_edge_deg = math.degrees(math.atan(HOLE_RADIUS_M / sample.target_distance_m))
    return abs(sample.start_angle_deg) > hole_edge_deg


def _correlate_tempo_with_speed(samples: Sequence[Sample]) -> float:
    tempo_residuals: list[float] = []
    speed_residuals: list[float] = []
    for group in _group_by_conditions([sample for sample in samples if sample.tempo_ratio]):
        tempo_residuals += _subtract_mean([sample.tempo_ratio or 0 for sample in group])
        speed_residuals += _subtract_mean([_normalize_speed(sample) for sample in group])
    try:
        return correlation(tempo_residuals, speed_residuals)
    except StatisticsError:  # Fewer than two putts, or a constant series.
        return 0


def _subtract_mean(values: list[float]) -> list[float]:
    mean = fmean(values)
    return [value - mean for value in values]
