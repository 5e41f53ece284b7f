from common.errors import ApiError, ThrottledError


class InvalidCodeError(ApiError):
    code = "invalid_code"
    message = "The code is wrong or has expired."

    def __init__(self, *, attempts_left: int) -> None:
        super().__init__(field_name="code")
        self.body["attemptsLeft"] = attempts_left


class EmailLockedError(ThrottledError):
    code = "email_locked"
    message = "Sign-in is locked for this email after too many wrong codes."


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"
    message = "The token is invalid, expired or revoked."


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"
    message = "The account has been deleted."


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    message = "The mail server did not accept the message."
