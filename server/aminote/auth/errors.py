from aminote.errors import AminoteError, ErrorCode


class UnauthenticatedError(AminoteError):
    status, code = 401, ErrorCode.UNAUTHENTICATED
    default_message = "The bearer token is missing, invalid, revoked or expired."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class CodeIncorrectError(AminoteError):
    status, code = 400, ErrorCode.CODE_INCORRECT
    default_message = "code does not match the challenge."


class CodeExpiredError(AminoteError):
    status, code = 400, ErrorCode.CODE_EXPIRED
    default_message = "challengeId is unknown, expired, used or out of attempts."
