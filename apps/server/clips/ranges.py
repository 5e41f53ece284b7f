"""Parsers of the Content-Range and Range headers."""

import re
from dataclasses import dataclass

from clips.errors import RangeNotSatisfiableError
from common.errors import InvalidInputError

POSITION = "([0-9]{1,19})"


@dataclass(frozen=True)
class ByteRange:
    """The half-open range [start, stop) of a file with `total` bytes."""

    start: int
    stop: int
    total: int

    @property
    def length(self) -> int:
        return self.stop - self.start

    def format_content_range(self) -> str:
        return f"bytes {self.start}-{self.stop - 1}/{self.total}"


def parse_content_range(header: str) -> ByteRange:
    match = re.fullmatch(f"bytes {POSITION}-{POSITION}/{POSITION}", header, re.IGNORECASE)
    if match:
        first, last, total = map(int, match.groups())
        if first <= last < total:
            return ByteRange(first, last + 1, total)
    message = "Expected `bytes FIRST-LAST/TOTAL` with FIRST <= LAST < TOTAL."
    raise InvalidInputError(message, field_name="Content-Range")


def parse_range(header: str, total: int) -> ByteRange | None:
    """Return None unless `header` is a single byte range; RFC 9110 lets a server ignore it then."""
    if match := re.fullmatch(f"bytes={POSITION}-{POSITION}?", header, re.IGNORECASE):
        start = int(match[1])
        stop = min(int(match[2]) + 1, total) if match[2] else total
    elif match := re.fullmatch(f"bytes=-{POSITION}", header, re.IGNORECASE):
        start = max(total - int(match[1]), 0)
        stop = total
    else:
        return None
    if start >= stop:
        raise RangeNotSatisfiableError(size_bytes=total)
    return ByteRange(start, stop, total)
