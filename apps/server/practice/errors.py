from common.errors import NotFoundError


class SessionNotFoundError(NotFoundError):
    code = "session_not_found"
    message = "sessionId names no session of this account. Upload the session first."
