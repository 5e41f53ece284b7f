import json
from uuid import uuid4

import pytest

from clips.tests.helpers import upload_clip
from common.tests.clients import get_invalid_fields
from dev.payloads import build_putt_payload, build_replay_payload
from practice.models import Putt
from practice.tests.factories import PuttFactory

METRIC_NAMES = ["speedMps", "startAngleDeg", "distanceM", "offlineCm"]


def put_putt(client, session, **overrides):
    return client.put(f"/putts/{uuid4()}", build_putt_payload(session.id, **overrides))


@pytest.mark.parametrize(
    "overrides",
    [
        {"replay": build_replay_payload(240)},
        {"status": "failed", **dict.fromkeys([*METRIC_NAMES, "replay", "tip", "forwardMs"])},
    ],
    ids=["analysed", "failed"],
)
def test_stores_every_field_unchanged(client, session, overrides):
    putt_id = put_putt(client, session, **overrides).json()["id"]

    expected = build_putt_payload(session.id, id=putt_id, **overrides)
    assert client.get("/changes").json()["putts"] == [expected]


@pytest.mark.parametrize(
    "fields",
    [
        {"index": 0},
        {"status": "pending"},
        {"sessionId": "first"},
        {"stimpFt": 1.9},
        {"stimpFt": 20.1},
        {"isCalibrated": None},
        {"speedMps": -0.1},
        {"speedMps": None},
        {"speedMps": "nan"},
        {"startAngleDeg": 181},
        {"backstrokeMs": 199},
        {"forwardMs": 1501},
        {"tip": "a\0"},
    ],
)
def test_refuses_an_invalid_field(client, session, fields):
    assert get_invalid_fields(put_putt(client, session, **fields)) == list(fields)
    assert not Putt.objects.exists()


def test_putt_is_uncalibrated_by_default(client, session):
    payload = build_putt_payload(session.id)
    del payload["isCalibrated"]

    assert client.put(f"/putts/{uuid4()}", payload).json()["isCalibrated"] is False


def test_failed_putt_has_no_metrics(client, session):
    assert get_invalid_fields(put_putt(client, session, status="failed")) == METRIC_NAMES


@pytest.mark.parametrize(
    ("distance_m", "expected_camera_status", "expected_green_status"),
    [
        (0.29, 400, 400),
        (0.3, 400, 200),
        (0.5, 200, 200),
        (20, 200, 200),
        (100, 400, 200),
        (100.1, 400, 400),
    ],
)
def test_target_distance_range_depends_on_the_session_kind(
    client, session, green_session, distance_m, expected_camera_status, expected_green_status
):
    statuses = [
        put_putt(client, parent, targetDistanceM=distance_m).status_code
        for parent in [session, green_session]
    ]

    assert statuses == [expected_camera_status, expected_green_status]


@pytest.mark.parametrize(
    ("replay", "expected"),
    [
        (build_replay_payload(241), "replay.ballPath"),
        (build_replay_payload(targetLine=[{"x": 0, "y": 0}]), "replay.targetLine"),
        (build_replay_payload(targetLine=[{"x": 0, "y": 0}, {"x": 0}]), "replay.targetLine.1.y"),
        (build_replay_payload(impactMs="\0"), "replay.impactMs"),
        ([], "replay"),
    ],
)
def test_names_the_path_of_an_invalid_replay_field(client, session, replay, expected):
    assert get_invalid_fields(put_putt(client, session, replay=replay)) == [expected]


def test_drops_unknown_replay_fields(client, session):
    put_putt(client, session, replay=build_replay_payload(unknown="\0"))

    assert Putt.objects.get().replay == build_replay_payload()


def test_refuses_a_number_that_overflows_to_infinity(client, session):
    payload = build_putt_payload(session.id, replay=build_replay_payload(topMs="OVERFLOW"))
    body = json.dumps(payload).replace('"OVERFLOW"', "1e999")

    response = client.put(f"/putts/{uuid4()}", body, content_type="application/json")

    assert get_invalid_fields(response) == ["replay.topMs"]


def test_refuses_the_clip_key_of_another_user(client, session):
    foreign_putt = PuttFactory()
    upload_clip(foreign_putt)

    response = put_putt(client, session, clipRemoteKey=f"{foreign_putt.id}.mp4")

    assert get_invalid_fields(response) == ["clipRemoteKey"]


def test_clip_key_stays_null_until_the_clip_is_uploaded(client, putt):
    payload = build_putt_payload(putt.session_id, clipRemoteKey=f"{putt.id}.mp4")

    assert client.put(f"/putts/{putt.id}", payload).json()["clipRemoteKey"] is None


def test_edit_keeps_the_key_of_an_uploaded_clip(client, putt):
    upload_clip(putt)
    payload = build_putt_payload(putt.session_id, clipRemoteKey=None)

    assert client.put(f"/putts/{putt.id}", payload).json()["clipRemoteKey"] == f"{putt.id}.mp4"
