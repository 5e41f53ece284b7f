from common.errors import ApiError, PayloadTooLargeError


class OffsetMismatchError(ApiError):
    status_code = 409
    code = "offset_mismatch"

    def __init__(self, *, offset: int) -> None:
        super().__init__(f"The next chunk must start at byte {offset}.", field_name="Content-Range")
        self.body["offset"] = offset


class QuotaExceededError(PayloadTooLargeError):
    code = "quota_exceeded"


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"

    def __init__(self, *, size_bytes: int) -> None:
        super().__init__(f"The range selects none of {size_bytes} bytes.", field_name="Range")
        self.headers["Content-Range"] = f"bytes */{size_bytes}"
