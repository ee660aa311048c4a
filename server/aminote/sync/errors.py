from aminote.errors import AminoteError, ErrorCode


class EpochChangedError(AminoteError):
    status, code = 409, ErrorCode.EPOCH_CHANGED
    default_message = "The database was restored. Push all records, then pull without a cursor."


class UpdateRequiredError(AminoteError):
    status, code = 426, ErrorCode.UPDATE_REQUIRED
    default_message = "The app's schema version is older than the oldest that this server serves."


class StorageQuotaExceededError(AminoteError):
    status, code = 409, ErrorCode.STORAGE_QUOTA_EXCEEDED
    default_message = "The profile's owner has reached STORAGE_BYTES_PER_ACCOUNT."
