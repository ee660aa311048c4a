from aminote.errors import AminoteError, ErrorCode


class MemberLimitReachedError(AminoteError):
    status, code = 409, ErrorCode.MEMBER_LIMIT_REACHED
    default_message = "The profile has reached maxMembersPerProfile."


class AlreadyMemberError(AminoteError):
    status, code = 409, ErrorCode.ALREADY_MEMBER
    default_message = "The user is already a member of the profile."


class AlreadyInvitedError(AminoteError):
    status, code = 409, ErrorCode.ALREADY_INVITED
    default_message = "email already has a pending invite to the profile."


class OwnerCannotLeaveError(AminoteError):
    status, code = 409, ErrorCode.OWNER_CANNOT_LEAVE
    default_message = "The owner's membership ends only with a transfer or a deletion."


class InviteNotFoundError(AminoteError):
    status, code = 404, ErrorCode.INVITE_NOT_FOUND
    default_message = "The invite does not exist."


class InviteExpiredError(AminoteError):
    status, code = 409, ErrorCode.INVITE_EXPIRED
    default_message = "The invite has expired."


class InviteUsedError(AminoteError):
    status, code = 409, ErrorCode.INVITE_USED
    default_message = "The invite has already been accepted."


class InviteRevokedError(AminoteError):
    status, code = 409, ErrorCode.INVITE_REVOKED
    default_message = "The invite has been revoked."


class TransferNotOfferedError(AminoteError):
    status, code = 409, ErrorCode.TRANSFER_NOT_OFFERED
    default_message = "The profile is not offered to the caller."
