from aminote.errors import AminoteError, ErrorCode


class UnauthenticatedError(AminoteError):
    status, code = 401, ErrorCode.UNAUTHENTICATED
    default_message = "The bearer token is missing, invalid, signed out or expired."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class SessionRevokedError(UnauthenticatedError):
    code = ErrorCode.SESSION_REVOKED
    default_message = "The session was revoked or its account deleted. Erase the account's data."


class CodeIncorrectError(AminoteError):
    status, code = 400, ErrorCode.CODE_INCORRECT
    default_message = "code does not match the challenge."


class CodeExpiredError(AminoteError):
    status, code = 400, ErrorCode.CODE_EXPIRED
    default_message = "challengeId is unknown, expired, used or out of attempts."
