from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from clips.errors import RangeNotSatisfiableError
from clips.ranges import ByteRange, parse_content_range, parse_range

sizes = st.integers(0, 10**9)


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("bytes=0-0", ByteRange(0, 1, 100)),
        ("bytes=10-", ByteRange(10, 100, 100)),
        ("bytes=10-999", ByteRange(10, 100, 100)),
        ("bytes=-10", ByteRange(90, 100, 100)),
        ("bytes=-999", ByteRange(0, 100, 100)),
        ("", None),
        ("bytes=0-1,5-6", None),
        ("frames=0-1", None),
    ],
)
def test_parses_a_range(header, expected):
    assert parse_range(header, 100) == expected


@pytest.mark.parametrize("header", ["bytes=100-", "bytes=5-4", "bytes=-0"])
def test_empty_range_is_not_satisfiable(header):
    with pytest.raises(RangeNotSatisfiableError):
        parse_range(header, 100)


@given(st.from_regex(r"bytes=[0-9]{0,3}-[0-9]{0,3}", fullmatch=True), st.integers(1, 999))
def test_parsed_range_lies_inside_the_file(header, total):
    with suppress(RangeNotSatisfiableError):
        byte_range = parse_range(header, total)

        assert byte_range is None or 0 <= byte_range.start < byte_range.stop <= total


@given(sizes, sizes, sizes)
def test_content_range_survives_formatting_and_parsing(start, extra_length, remaining):
    stop = start + 1 + extra_length
    byte_range = ByteRange(start, stop, stop + remaining)

    assert parse_content_range(byte_range.format_content_range()) == byte_range
