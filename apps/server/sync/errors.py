from common.errors import ApiError


class RecordDeletedError(ApiError):
    status_code = 410
    code = "record_deleted"
