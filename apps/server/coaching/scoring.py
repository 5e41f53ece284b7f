"""Expected putts on a flat green of stimp 9 for a golfer with normally distributed errors."""

import math
from dataclasses import dataclass
from itertools import pairwise
from statistics import NormalDist, fmean

METRES_PER_FOOT = 0.3048
HOLE_RADIUS_M = 0.054
INTENDED_OVERSHOOT_M = 0.45
# The roll that remains at 1.3 m/s, the highest speed at which a ball drops.
MAX_OVERSHOOT_M = (1.3 / 1.83) ** 2 * 9 * METRES_PER_FOOT

# (distance in feet, mean putts) of a golfer who scores 90. A tap-in is assumed to be holed.
AMATEUR_PUTTS = [
    (0, 1.0),
    (1, 1.0),
    (3, 1.17),
    (4, 1.36),
    (5, 1.51),
    (6, 1.62),
    (8, 1.75),
    (10, 1.82),
    (15, 1.94),
    (20, 2.02),
    (30, 2.16),
    (60, 2.51),
]

QUANTILE_COUNT = 15
Z_SCORES = [NormalDist().inv_cdf((index + 0.5) / QUANTILE_COUNT) for index in range(QUANTILE_COUNT)]


@dataclass(frozen=True)
class Skill:
    mean_start_angle_deg: float
    start_angle_sd_deg: float
    speed_sd_pct: float


def convert_to_distance_sd_pct(speed_sd_pct: float) -> float:
    """Distance is proportional to the square of speed, so its relative spread is double."""
    return 2 * speed_sd_pct


def compute_expected_putts(skill: Skill, distance_m: float) -> float:
    intended_roll_m = distance_m + INTENDED_OVERSHOOT_M
    roll_sd_m = intended_roll_m * convert_to_distance_sd_pct(skill.speed_sd_pct) / 100
    overshoot = NormalDist(INTENDED_OVERSHOOT_M, roll_sd_m)
    start_angle = NormalDist(skill.mean_start_angle_deg, skill.start_angle_sd_deg)
    offline = start_angle * math.radians(1) * distance_m

    line_probability = offline.cdf(HOLE_RADIUS_M) - offline.cdf(-HOLE_RADIUS_M)
    speed_probability = overshoot.cdf(MAX_OVERSHOOT_M) - overshoot.cdf(0)
    putts_after_miss = fmean(
        _interpolate_amateur_putts(math.hypot(offline_m, overshoot_m))
        for offline_m in _list_quantiles(offline)
        for overshoot_m in _list_quantiles(overshoot)
    )
    return 1 + (1 - line_probability * speed_probability) * putts_after_miss


def _list_quantiles(distribution: NormalDist) -> list[float]:
    return [distribution.mean + z_score * distribution.stdev for z_score in Z_SCORES]


def _interpolate_amateur_putts(distance_m: float) -> float:
    feet = distance_m / METRES_PER_FOOT
    for (lower_feet, lower_putts), (upper_feet, upper_putts) in pairwise(AMATEUR_PUTTS):
        if feet <= upper_feet:
            fraction = (feet - lower_feet) / (upper_feet - lower_feet)
            return lower_putts + fraction * (upper_putts - lower_putts)
    return AMATEUR_PUTTS[-1][1]
