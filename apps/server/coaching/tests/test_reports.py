import json
from dataclasses import replace
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from coaching.samples import Sample
from coaching.serializers import CoachingReportSerializer
from coaching.tests.simulation import build_weekly_report, simulate_samples

extreme_samples = st.builds(
    Sample,
    session_id=st.sampled_from([UUID(int=1), UUID(int=2)]),
    weight=st.floats(0.25, 1),
    target_distance_m=st.floats(0.5, 20),
    speed_mps=st.floats(0, 100, exclude_min=True),
    start_angle_deg=st.floats(-180, 180),
    tempo_ratio=st.none() | st.floats(200 / 1500, 1500 / 200),
)


def test_recovers_the_parameters_of_a_golfer_on_varied_surfaces():
    samples = simulate_samples(1, 2000, bias_deg=-0.8, angle_sd_deg=2, speed_sd=0.06, tempo_sd=0.3)

    overall = build_weekly_report(samples).overall

    assert overall.start_angle_deg.mean == pytest.approx(-0.8, abs=0.1)
    assert overall.start_angle_deg.sd == pytest.approx(2, rel=0.05)
    assert overall.speed_pct.sd == pytest.approx(6, rel=0.05)
    assert overall.tempo_ratio.sd == pytest.approx(0.3, rel=0.05)


@pytest.mark.parametrize(("putt_count", "expected"), [(19, (1, 0)), (20, (0, 1))])
def test_reports_faults_from_20_putts(putt_count, expected):
    report = build_weekly_report(simulate_samples(1, putt_count, bias_deg=3))

    assert (report.putts_needed, len(report.faults)) == expected


def test_recent_putts_outweigh_old_ones():
    old_samples = simulate_samples(1, bias_deg=-1, angle_sd_deg=0, age_range_days=(7, 7))
    new_samples = simulate_samples(2, bias_deg=1, angle_sd_deg=0, age_range_days=(0, 0))

    overall = build_weekly_report(old_samples + new_samples).overall

    assert overall.start_angle_deg.mean == pytest.approx(0.57, abs=0.01)


def test_attributes_a_fault_to_the_only_band_that_has_it():
    samples = simulate_samples(1, distances_m=[1.5], bias_deg=2, angle_sd_deg=1)
    samples += simulate_samples(2, distances_m=[3], angle_sd_deg=1)

    [fault] = build_weekly_report(samples).faults

    assert (fault.code, fault.band, fault.evidence.putt_count) == ("bias_right", "short", 60)


@pytest.mark.parametrize(
    ("distance_m", "expected"),
    [(1, ["direction_spread", "speed_spread"]), (10, ["speed_spread", "direction_spread"])],
)
def test_direction_costs_more_on_short_putts_and_speed_on_long_ones(distance_m, expected):
    samples = simulate_samples(1, 200, angle_sd_deg=2.5, speed_sd=0.07, distances_m=[distance_m])

    assert [fault.code for fault in build_weekly_report(samples).faults] == expected


def test_tempo_costs_putts_only_when_it_moves_the_speed():
    def get_tempo_cost(speed_per_tempo):
        samples = simulate_samples(1, 200, tempo_sd=0.4, speed_per_tempo=speed_per_tempo)
        faults = build_weekly_report(samples).faults
        return next(fault.putts_cost for fault in faults if fault.code == "tempo_spread")

    assert get_tempo_cost(0) < 0.05
    assert get_tempo_cost(0.15) > 0.5


def test_one_mishit_causes_no_fault():
    first, *others = simulate_samples(1, angle_sd_deg=1.2, speed_sd=0.035)

    report = build_weekly_report([replace(first, start_angle_deg=40, speed_mps=0.2), *others])

    assert report.faults == []


@settings(max_examples=30)
@given(st.lists(extreme_samples, min_size=20, max_size=30))
def test_any_storable_putts_give_finite_figures_and_ranked_costs(samples):
    report = build_weekly_report(samples)

    costs = [fault.putts_cost for fault in report.faults]
    assert costs == sorted(map(abs, costs), reverse=True)
    assert json.dumps(CoachingReportSerializer(report).data, allow_nan=False)
