from aminote.errors import AminoteError, ErrorCode


class NotAMemberError(AminoteError):
    """Also covers an unknown or deleted profile, so that a non-member cannot tell them apart."""

    status, code = 403, ErrorCode.NOT_A_MEMBER
    default_message = "The caller is not a member of the profile."


class OwnerRequiredError(AminoteError):
    status, code = 403, ErrorCode.OWNER_REQUIRED
    default_message = "Only the profile's owner can perform this action."


class PermissionDeniedError(AminoteError):
    status, code = 403, ErrorCode.PERMISSION_DENIED
    default_message = "The caller's role does not permit this action."


class GuardianRequiredError(AminoteError):
    status, code = 422, ErrorCode.GUARDIAN_REQUIRED
    default_message = "relationship must be dependent below minSelfManagedAge."


class ProfileLimitReachedError(AminoteError):
    status, code = 409, ErrorCode.PROFILE_LIMIT_REACHED
    default_message = "The caller has reached maxOwnedProfiles or maxSharedProfiles."
