from uuid import uuid4

import pytest

from common.tests.clients import get_invalid_fields
from dev.payloads import build_green_settings_payload, build_hole_payload, build_round_payload
from practice.models import Round


def put_round(client, session, **overrides):
    return client.put(f"/rounds/{uuid4()}", build_round_payload(session.id, **overrides))


def build_played_hole(putt_count, **overrides):
    putt_ids = [str(uuid4()) for _ in range(putt_count)]
    return build_hole_payload(puttIds=putt_ids, aimOffsetsDeg=[0.5] * putt_count, **overrides)


@pytest.mark.parametrize(
    ("mode", "holes"),
    [
        ("play18", [build_played_hole(number % 3, number=number) for number in range(1, 19)]),
        ("practice", [build_played_hole(500)]),
    ],
)
def test_stores_every_field_unchanged(client, green_session, mode, holes):
    round_id = put_round(client, green_session, mode=mode, holes=holes).json()["id"]

    expected_holes = [{**hole, "roundId": round_id} for hole in holes]
    expected = build_round_payload(green_session.id, id=round_id, mode=mode, holes=expected_holes)
    assert client.get("/changes").json()["rounds"] == [expected]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"mode": "play9"}, "mode"),
        ({"state": "paused"}, "state"),
        ({"seed": 2**31}, "seed"),
        ({"settings": None}, "settings"),
        ({"settings": build_green_settings_payload(speedLevel=6)}, "settings.speedLevel"),
        ({"settings": build_green_settings_payload(stimpFt=10)}, "settings.stimpFt"),
        ({"holes": [build_hole_payload(number=19)]}, "holes.0.number"),
        ({"holes": [build_hole_payload(slopePct=4.1)]}, "holes.0.slopePct"),
        ({"holes": [build_hole_payload(puttIds=["first"])]}, "holes.0.puttIds.0"),
        ({"holes": [build_hole_payload(puttIds=["first"] * 501)]}, "holes.0.puttIds"),
        ({"holes": [build_hole_payload(aimOffsetsDeg=[])]}, "holes.0.aimOffsetsDeg"),
        ({"holes": [build_hole_payload()] * 2}, "holes"),
        ({"holes": [{}] * 19}, "holes"),
        (
            {"mode": "practice", "holes": [build_hole_payload(), build_hole_payload(number=2)]},
            "holes",
        ),
    ],
)
def test_refuses_an_invalid_field(client, green_session, overrides, expected):
    assert get_invalid_fields(put_round(client, green_session, **overrides)) == [expected]
    assert not Round.objects.exists()


def test_refuses_a_camera_session(client, session):
    assert get_invalid_fields(put_round(client, session)) == ["sessionId"]
