from aminote.errors import AminoteError, ErrorCode


class EpochChangedError(AminoteError):
    status, code = 409, ErrorCode.EPOCH_CHANGED
    default_message = "The database was restored. Push all records, then pull without a cursor."
