from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from coaching.scoring import Skill, compute_expected_putts

AMATEUR = Skill(mean_start_angle_deg=0, start_angle_sd_deg=1.5, speed_sd_pct=4.25)

distances_m = st.floats(1, 20)


@pytest.mark.parametrize(("feet", "scratch_putts"), [(3, 1.07), (20, 1.89), (30, 2.03), (60, 2.3)])
def test_is_near_the_published_putts_of_a_scratch_golfer(feet, scratch_putts):
    assert compute_expected_putts(AMATEUR, feet * 0.3048) == pytest.approx(scratch_putts, abs=0.15)


@given(distances_m)
def test_longer_putt_takes_more_strokes(distance_m):
    longer_putts = compute_expected_putts(AMATEUR, distance_m + 0.5)

    assert longer_putts > compute_expected_putts(AMATEUR, distance_m)


@given(distances_m, st.floats(0.5, 10))
def test_bias_costs_the_same_on_either_side(distance_m, bias_deg):
    left_putts, right_putts = [
        compute_expected_putts(replace(AMATEUR, mean_start_angle_deg=angle_deg), distance_m)
        for angle_deg in (-bias_deg, bias_deg)
    ]

    assert left_putts == pytest.approx(right_putts)
    assert left_putts > compute_expected_putts(AMATEUR, distance_m)
