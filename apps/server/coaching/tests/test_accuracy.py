"""Detection rates on simulated golfers. `pytest -s` prints them."""

from statistics import fmean

import pytest

from coaching.tests.simulation import simulate_fault_codes

GOLFER_COUNT = 300


@pytest.mark.parametrize(
    ("golfer", "expected_code"),
    [
        ({"bias_deg": 1}, "bias_right"),
        ({"bias_deg": -1, "angle_sd_deg": 1}, "bias_left"),
        ({"angle_sd_deg": 2.5}, "direction_spread"),
        ({"speed_sd": 0.07}, "speed_spread"),
    ],
)
def test_ranks_a_planted_fault_first_for_90_percent_of_golfers(golfer, expected_code):
    rankings = simulate_fault_codes(GOLFER_COUNT, **golfer)

    rate = fmean(codes[:1] == [expected_code] for codes in rankings)

    print(f"{golfer}: {expected_code} ranked first for {rate:.1%}")
    assert rate >= 0.9


@pytest.mark.parametrize("angle_sd_deg", [1, 1.5, 2.5])
def test_reports_a_bias_for_at_most_5_percent_of_unbiased_golfers(angle_sd_deg):
    rankings = simulate_fault_codes(GOLFER_COUNT, angle_sd_deg=angle_sd_deg)

    rate = fmean(any(code.startswith("bias") for code in codes) for codes in rankings)

    print(f"angle_sd_deg={angle_sd_deg}: a bias reported for {rate:.1%}")
    assert rate <= 0.05
