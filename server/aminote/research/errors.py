from aminote.errors import AminoteError, ErrorCode


class ConsentRequiredError(AminoteError):
    status, code = 409, ErrorCode.CONSENT_REQUIRED
    default_message = "Research consent is not active, and activating it requires isConfirmed."
