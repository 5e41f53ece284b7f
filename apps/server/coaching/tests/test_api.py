from datetime import timedelta

import pytest
from django.utils import timezone

from common.tests.clients import get_invalid_fields
from practice.tests.factories import PuttFactory


def test_account_without_putts_gets_the_amateur_figures(client):
    report = client.get("/coaching").json()

    assert (report["windowDays"], report["puttsNeeded"], report["faults"]) == (7, 20, [])
    assert report["overall"].items() >= {"startAngleSdDeg": 1.5, "distanceSdPct": 8.5}.items()


def test_reports_a_fault_with_evidence_cost_and_drill(client, session, django_assert_num_queries):
    PuttFactory.create_batch(20, session=session, start_angle_deg=-2)

    with django_assert_num_queries(2):
        [fault] = client.get("/coaching").json()["faults"]

    assert fault.pop("puttsCost") > 1
    assert fault == {
        "code": "bias_left",
        "band": None,
        "evidence": {"value": pytest.approx(-1.6), "reference": 0, "puttCount": 20},
        "drillType": "gate",
    }


def test_counts_misses_by_distance_band(client, session):
    for distance_m, angle_deg in [(1.9, -1), (2, -2), (4.9, 1), (5, 1)]:
        PuttFactory(session=session, target_distance_m=distance_m, start_angle_deg=angle_deg)

    bands = client.get("/coaching").json()["bands"]

    names = ["band", "puttCount", "leftMissCount", "rightMissCount"]
    assert [[band[name] for name in names] for band in bands] == [
        ["short", 1, 0, 0],
        ["medium", 2, 1, 1],
        ["long", 1, 0, 1],
    ]


def test_tempo_needs_both_stroke_times(client, session):
    PuttFactory(session=session, backstroke_ms=780, forward_ms=300)
    PuttFactory(session=session, backstroke_ms=600)

    overall = client.get("/coaching").json()["overall"]

    assert (overall["tempoPuttCount"], overall["meanTempoRatio"]) == (1, pytest.approx(2.1))


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({}, 1),
        ({"session__drill_type": "gate"}, 1),
        ({"session__drill_type": "ladder"}, 0),
        ({"session__kind": "green"}, 0),
        ({"is_failed": True}, 0),
        ({"speed_mps": 0}, 0),
    ],
)
def test_uses_only_analysed_putts_at_a_fixed_target(client, user, fields, expected_count):
    PuttFactory(session__user=user, **fields)

    assert client.get("/coaching").json()["puttCount"] == expected_count


def test_ignores_the_putts_of_another_user(other_client, putt):
    assert other_client.get("/coaching").json()["puttCount"] == 0


@pytest.mark.parametrize(("window_days", "expected_count"), [(7, 2), (30, 4)])
def test_uses_only_the_putts_of_the_window(client, session, window_days, expected_count):
    for age_days in [-2, -0.1, 6.9, 7.1, 29.9, 30.1]:
        PuttFactory(session=session, created_at=timezone.now() - timedelta(days=age_days))

    report = client.get("/coaching", {"windowDays": window_days}).json()

    assert report["puttCount"] == expected_count


def test_refuses_another_window(client):
    assert get_invalid_fields(client.get("/coaching", {"windowDays": 14})) == ["windowDays"]
