"""Valid request bodies, for the benchmark and the tests."""

from typing import Any
from uuid import UUID, uuid4

Payload = dict[str, Any]

TIMESTAMP = "2027-01-05T10:00:00.000Z"


def build_session_payload(**overrides: Any) -> Payload:
    return {
        "kind": "camera",
        "startedAt": TIMESTAMP,
        "endedAt": None,
        "note": "",
        "surfaceName": None,
        "drillType": None,
        "drillScore": None,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_replay_payload(point_count: int = 3, **overrides: Any) -> Payload:
    return {
        "aspectRatio": 0.5625,
        "ballPath": [
            {"x": 0.5, "y": 0.8 - index / 50, "radius": 0.02, "timeMs": 1500 + index * 4.17}
            for index in range(point_count)
        ],
        "targetLine": [{"x": 0.5, "y": 0.8}, {"x": 0.5, "y": -0.1}],
        "windowStartMs": 200.5,
        "windowEndMs": 2500.0,
        "startMs": 560.0,
        "topMs": None,
        "impactMs": 1500.0,
        **overrides,
    }


def build_putt_payload(session_id: UUID, **overrides: Any) -> Payload:
    return {
        "sessionId": str(session_id),
        "index": 1,
        "status": "analysed",
        "targetDistanceM": 3,
        "stimpFt": 9.5,
        "isCalibrated": True,
        "captureFps": 239.76,
        "speedMps": 1.92,
        "startAngleDeg": -0.8,
        "distanceM": 3.19,
        "offlineCm": -4.2,
        "backstrokeMs": 620,
        "forwardMs": 310,
        "tip": "tips.pulled",
        "replay": build_replay_payload(),
        "clipRemoteKey": None,
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_hole_payload(**overrides: Any) -> Payload:
    return {
        "number": 1,
        "distanceM": 4.2,
        "slopePct": 1.5,
        "slopeSide": "left",
        "puttIds": [str(uuid4())],
        "aimOffsetsDeg": [-2.5],
        "holed": True,
        "isConceded": False,
        **overrides,
    }


def build_green_settings_payload(**overrides: Any) -> Payload:
    return {"speedLevel": 3, "stimpFt": 9, "slope": "gentle", "firmness": "medium", **overrides}


def build_round_payload(session_id: UUID, **overrides: Any) -> Payload:
    return {
        "sessionId": str(session_id),
        "mode": "play18",
        "state": "in_progress",
        "seed": 2**31 - 1,
        "settings": build_green_settings_payload(),
        "holes": [build_hole_payload()],
        "updatedAt": TIMESTAMP,
        **overrides,
    }
