import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from coaching.estimates import Observation, Prior, estimate_distribution

PRIOR = Prior(mean=0, sd=2)

observations = st.lists(
    st.builds(Observation, st.floats(-20, 20), st.floats(0.25, 1)), min_size=1, max_size=12
)


def build_group(*values):
    return [Observation(value, weight=1) for value in values]


def test_prior_has_the_weight_of_five_observations():
    estimate = estimate_distribution([build_group(1, 2, 3, 4, 5)], PRIOR)

    assert estimate.mean == pytest.approx(1.5)
    assert estimate.sd == pytest.approx(math.sqrt((4 * 2.5 + 5 * 4) / 9))


def test_one_observation_leaves_the_prior_spread():
    assert estimate_distribution([build_group(6)], PRIOR).sd == PRIOR.sd


def test_spread_excludes_differences_between_groups():
    near = estimate_distribution([build_group(0, 2), build_group(0, 2)], PRIOR)
    far = estimate_distribution([build_group(0, 2), build_group(100, 102)], PRIOR)

    assert far.sd == pytest.approx(near.sd)


@given(observations)
def test_mirroring_negates_the_mean_and_keeps_the_spread(group):
    estimate = estimate_distribution([group], PRIOR)

    mirrored = estimate_distribution([[item._replace(value=-item.value) for item in group]], PRIOR)

    assert (mirrored.mean, mirrored.sd) == pytest.approx((-estimate.mean, estimate.sd))


@given(observations)
def test_only_relative_weights_matter(group):
    estimate = estimate_distribution([group], PRIOR)

    halved_group = [item._replace(weight=item.weight / 2) for item in group]
    halved = estimate_distribution([halved_group], PRIOR)

    assert (halved.mean, halved.sd) == pytest.approx((estimate.mean, estimate.sd))
