import math

import pytest
from django.db import DataError, IntegrityError

from practice.tests.factories import HoleFactory, PuttFactory, RoundFactory, SessionFactory


@pytest.mark.parametrize(
    ("factory", "fields"),
    [
        (SessionFactory, {"kind": "simulator"}),
        (SessionFactory, {"note": "a" * 501}),
        (SessionFactory, {"ended_at": "2000-01-01T00:00:00Z"}),
        (SessionFactory, {"drill_type": "clock"}),
        (SessionFactory, {"user__email": "Upper@holeward.test"}),
        (PuttFactory, {"index": 0}),
        (PuttFactory, {"target_distance_m": 0.29}),
        (PuttFactory, {"stimp_ft": 20.1}),
        (PuttFactory, {"speed_mps": math.nan}),
        (PuttFactory, {"speed_mps": None}),
        (PuttFactory, {"status": "failed"}),
        (PuttFactory, {"backstroke_ms": 199}),
        (PuttFactory, {"forward_ms": 1501}),
        (RoundFactory, {"mode": "play9"}),
        (RoundFactory, {"speed_level": 6, "stimp_ft": 12}),
        (RoundFactory, {"stimp_ft": 10}),
        (HoleFactory, {"number": 19}),
        (HoleFactory, {"slope_pct": 4.1}),
        (HoleFactory, {"aim_offsets_deg": [1.0]}),
    ],
)
def test_database_refuses_a_row_that_bypasses_the_api(db, factory, fields):
    with pytest.raises((IntegrityError, DataError)):
        factory(**fields)
