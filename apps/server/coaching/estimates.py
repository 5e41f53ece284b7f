"""Weighted estimates of a mean and a standard deviation, shrunk toward a prior."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from statistics import fmean, median
from typing import NamedTuple

# The prior has the weight of this many putts.
PRIOR_COUNT = 5
OUTLIER_LIMIT_SDS = 4
MAD_TO_SD = 1.4826


class Observation(NamedTuple):
    value: float
    weight: float


class Prior(NamedTuple):
    mean: float
    sd: float


@dataclass(frozen=True)
class Estimate:
    mean: float
    sd: float
    # Standard scores of the observed mean and variance against the prior.
    mean_z_score: float
    sd_z_score: float


def estimate_distribution(groups: Iterable[Sequence[Observation]], prior: Prior) -> Estimate:
    """Estimate the mean of all observations and the standard deviation within their groups."""
    clamped_groups = [_clamp_outliers(group, prior.sd) for group in groups if group]
    observations = [observation for group in clamped_groups for observation in group]
    if not observations:
        return Estimate(prior.mean, prior.sd, mean_z_score=0, sd_z_score=0)

    count = _compute_effective_count(observations)
    mean = _compute_mean(observations)
    variance, degrees_of_freedom = _pool_variance(clamped_groups)
    sd = math.sqrt(fmean([variance, prior.sd**2], [degrees_of_freedom, PRIOR_COUNT]))
    # Shrinkage must not make the mean of widely spread observations look more certain than it is.
    standard_error = max(sd, math.sqrt(variance)) / math.sqrt(count)
    return Estimate(
        mean=fmean([mean, prior.mean], [count, PRIOR_COUNT]),
        sd=sd,
        mean_z_score=(mean - prior.mean) / standard_error,
        sd_z_score=_score_variance_ratio(variance / prior.sd**2, degrees_of_freedom),
    )


def _clamp_outliers(group: Sequence[Observation], min_sd: float) -> list[Observation]:
    """Limit the distance from the median, so that one mishit cannot dominate the estimate."""
    centre = median(value for value, _ in group)
    robust_sd = MAD_TO_SD * median(abs(value - centre) for value, _ in group)
    limit = OUTLIER_LIMIT_SDS * max(robust_sd, min_sd)
    return [
        Observation(min(max(value, centre - limit), centre + limit), weight)
        for value, weight in group
    ]


def _compute_mean(observations: Sequence[Observation]) -> float:
    values, weights = zip(*observations, strict=True)
    return fmean(values, weights)


def _compute_effective_count(observations: Sequence[Observation]) -> float:
    """Return Kish's effective sample size."""
    weights = [weight for _, weight in observations]
    return sum(weights) ** 2 / sum(weight**2 for weight in weights)


def _pool_variance(groups: Sequence[Sequence[Observation]]) -> tuple[float, float]:
    """Return the unbiased variance within `groups`, and its degrees of freedom."""
    groups = [group for group in groups if len(group) > 1]
    if not groups:
        return 0, 0
    sum_of_squares = 0.0
    residual_weight = 0.0
    for group in groups:
        mean = _compute_mean(group)
        sum_of_squares += sum(weight * (value - mean) ** 2 for value, weight in group)
        group_weight = sum(weight for _, weight in group)
        residual_weight += group_weight * (1 - 1 / _compute_effective_count(group))
    observations = [observation for group in groups for observation in group]
    residual_fraction = residual_weight / sum(weight for _, weight in observations)
    degrees_of_freedom = residual_fraction * _compute_effective_count(observations)
    return sum_of_squares / residual_weight, degrees_of_freedom


def _score_variance_ratio(ratio: float, degrees_of_freedom: float) -> float:
    """Convert a chi-squared ratio to a standard score (Wilson-Hilferty approximation)."""
    if degrees_of_freedom == 0:
        return 0
    cube_root_variance = 2 / (9 * degrees_of_freedom)
    return (math.cbrt(ratio) - 1 + cube_root_variance) / math.sqrt(cube_root_variance)
