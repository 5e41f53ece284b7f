"""Finds the figures that are significantly worse than an amateur's, and what they cost."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from statistics import fmean

from django.db import models

from coaching.profiles import (
    AMATEUR_SPEED_PCT,
    AMATEUR_START_ANGLE_DEG,
    AMATEUR_TEMPO_RATIO,
    Profile,
)
from coaching.samples import Band
from coaching.scoring import Skill, compute_expected_putts
from practice.models import DrillType
from practice.models.round import HOLE_COUNT

MIN_EVIDENCE_PUTT_COUNT = 10
MIN_BIAS_DEG = 0.5
OVERALL_MIN_Z_SCORE = 2.5
# Stricter, because three bands are tested and each has fewer putts.
BAND_MIN_Z_SCORE = 3.3


class FaultCode(models.TextChoices):
    BIAS_LEFT = "bias_left"
    BIAS_RIGHT = "bias_right"
    DIRECTION_SPREAD = "direction_spread"
    SPEED_SPREAD = "speed_spread"
    TEMPO_SPREAD = "tempo_spread"


DRILL_BY_FAULT = {
    FaultCode.BIAS_LEFT: DrillType.GATE,
    FaultCode.BIAS_RIGHT: DrillType.GATE,
    FaultCode.DIRECTION_SPREAD: DrillType.GATE,
    FaultCode.SPEED_SPREAD: DrillType.LADDER,
    FaultCode.TEMPO_SPREAD: DrillType.STREAK,
}


@dataclass(frozen=True)
class Evidence:
    value: float
    reference: float
    putt_count: int


@dataclass(frozen=True)
class Fault:
    code: FaultCode
    band: Band | None
    evidence: Evidence
    putts_cost: float

    @property
    def drill_type(self) -> DrillType:
        return DRILL_BY_FAULT[self.code]


def rank_faults(overall: Profile, bands: Sequence[Profile]) -> list[Fault]:
    """Return the faults by descending cost, each code once, at the scope where it costs most."""
    candidates = [
        Fault(code, profile.band, evidence, _compute_cost(code, profile, bands))
        for profile in [overall, *bands]
        for code, evidence in _detect_faults(profile)
        if evidence.putt_count >= MIN_EVIDENCE_PUTT_COUNT
    ]
    fault_by_code: dict[FaultCode, Fault] = {}
    for fault in sorted(candidates, key=lambda candidate: candidate.putts_cost, reverse=True):
        fault_by_code.setdefault(fault.code, fault)
    return list(fault_by_code.values())


def _detect_faults(profile: Profile) -> Iterator[tuple[FaultCode, Evidence]]:
    min_z_score = BAND_MIN_Z_SCORE if profile.band else OVERALL_MIN_Z_SCORE
    angle, speed, tempo = profile.start_angle_deg, profile.speed_pct, profile.tempo_ratio
    putt_count = profile.putt_count
    if abs(angle.mean_z_score) > min_z_score and abs(angle.mean) > MIN_BIAS_DEG:
        code = FaultCode.BIAS_LEFT if angle.mean < 0 else FaultCode.BIAS_RIGHT
        yield code, Evidence(angle.mean, AMATEUR_START_ANGLE_DEG.mean, putt_count)
    if angle.sd_z_score > min_z_score:
        yield FaultCode.DIRECTION_SPREAD, Evidence(angle.sd, AMATEUR_START_ANGLE_DEG.sd, putt_count)
    if speed.sd_z_score > min_z_score:
        yield FaultCode.SPEED_SPREAD, Evidence(speed.sd, AMATEUR_SPEED_PCT.sd, putt_count)
    if tempo.sd_z_score > min_z_score:
        evidence = Evidence(tempo.sd, AMATEUR_TEMPO_RATIO.sd, profile.tempo_putt_count)
        yield FaultCode.TEMPO_SPREAD, evidence


def _compute_cost(code: FaultCode, profile: Profile, bands: Sequence[Profile]) -> float:
    """Return the putts that the fault adds to 18 holes at the distances the golfer practises."""
    corrected_skill = _correct_fault(code, profile)
    total_weight = sum(sample.weight for band in bands for sample in band.samples)
    cost_per_hole = 0.0
    for band in bands:
        if band.samples and profile.band in (None, band.band):
            weights = [sample.weight for sample in band.samples]
            distance_m = fmean([sample.target_distance_m for sample in band.samples], weights)
            current_putts = compute_expected_putts(profile.skill, distance_m)
            corrected_putts = compute_expected_putts(corrected_skill, distance_m)
            cost_per_hole += (current_putts - corrected_putts) * sum(weights) / total_weight
    # Under a large bias, a narrower spread holes fewer putts; that is no gain to report.
    return HOLE_COUNT * max(cost_per_hole, 0)


def _correct_fault(code: FaultCode, profile: Profile) -> Skill:
    """Return the profile's skill with the fault's figure at the amateur level."""
    skill = profile.skill
    match code:
        case FaultCode.BIAS_LEFT | FaultCode.BIAS_RIGHT:
            return replace(skill, mean_start_angle_deg=AMATEUR_START_ANGLE_DEG.mean)
        case FaultCode.DIRECTION_SPREAD:
            return replace(skill, start_angle_sd_deg=AMATEUR_START_ANGLE_DEG.sd)
        case FaultCode.SPEED_SPREAD:
            return replace(skill, speed_sd_pct=AMATEUR_SPEED_PCT.sd)
        case FaultCode.TEMPO_SPREAD:
            # Tempo costs putts only through the speed variance that it explains.
            excess_fraction = 1 - (AMATEUR_TEMPO_RATIO.sd / profile.tempo_ratio.sd) ** 2
            remaining_fraction = 1 - profile.tempo_speed_r_squared * excess_fraction
            return replace(skill, speed_sd_pct=skill.speed_sd_pct * math.sqrt(remaining_fraction))
