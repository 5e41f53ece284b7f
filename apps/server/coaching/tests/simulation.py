"""Simulated golfers. The default parameters are the amateur figures."""

import math
from random import Random
from uuid import UUID

from coaching.reports import build_report
from coaching.samples import Sample, compute_recency_weight

PUTTS_PER_SESSION = 10
TARGET_DISTANCES_M = [1, 1.5, 2, 3, 4, 6, 8]


def simulate_samples(
    seed,
    putt_count=60,
    *,
    bias_deg=0.0,
    angle_sd_deg=1.5,
    speed_sd=0.0425,
    tempo_sd=0.2,
    speed_per_tempo=0.0,
    distances_m=TARGET_DISTANCES_M,
    age_range_days=(0, 7),
):
    """Return putts in sessions that each have their own distance, surface and age."""
    random = Random(seed)
    samples = []
    while len(samples) < putt_count:
        session_id = UUID(int=random.getrandbits(128))
        distance_m = random.choice(distances_m)
        stimp_m = random.uniform(7, 11) * 0.3048
        intended_speed_mps = 1.83 * math.sqrt((distance_m + 0.3) / stimp_m)
        weight = compute_recency_weight(age_days=random.uniform(*age_range_days), window_days=7)
        for _ in range(PUTTS_PER_SESSION):
            tempo_error = random.gauss(0, tempo_sd)
            speed_error = random.gauss(0, speed_sd) + speed_per_tempo * tempo_error
            sample = Sample(
                session_id=session_id,
                weight=weight,
                target_distance_m=distance_m,
                speed_mps=intended_speed_mps * (1 + speed_error),
                start_angle_deg=random.gauss(bias_deg, angle_sd_deg),
                tempo_ratio=2 + tempo_error,
            )
            samples.append(sample)
    return samples[:putt_count]


def build_weekly_report(samples):
    return build_report(samples=samples, window_days=7)


def simulate_fault_codes(golfer_count, **golfer):
    """Return the ranked fault codes of each of `golfer_count` golfers with 60 putts."""
    reports = (
        build_weekly_report(simulate_samples(seed, **golfer)) for seed in range(golfer_count)
    )
    return [[fault.code for fault in report.faults] for report in reports]
