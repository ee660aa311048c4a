"""Applies writes to the versions in memory. A write applies only to the version it was based on."""

from uuid import UUID

from sqlalchemy.orm import Session

from aminote.database import serialize_json
from aminote.health_records.registry import PROFILE_ENTITY
from aminote.profiles.errors import PermissionDeniedError
from aminote.profiles.permissions import EntityAccess
from aminote.sync.admission import Admission
from aminote.sync.errors import StorageQuotaExceededError
from aminote.sync.models import UNDATED
from aminote.sync.records import Version, get_record_data, get_versions
from aminote.sync.schemas import BaseWrite, PushRequest, RecordKey

# The IDs, stamps and field names around a version's data and history.
ENVELOPE_BYTES = 300


def serialize_row(write: BaseWrite) -> bytes | None:
    if write.data is None:
        return None
    return serialize_json({"profile_id": write.profile_id, "id": write.id, **vars(write.data)})


class Batch:
    def __init__(
        self, session: Session, admission: Admission, request: PushRequest, quota_bytes: int
    ) -> None:
        self._session = session
        self._profiles = admission.profiles
        self._user_id = admission.state.caller.user_id
        self._free_bytes = {
            profile_id: quota_bytes - byte_count
            for profile_id, byte_count in admission.account_byte_counts.items()
        }
        authored_ids = request.authored_write_ids
        self._authored_write_ids = None if authored_ids is None else set(authored_ids)
        keys = (write.key for write in request.writes)
        self.versions = get_versions(
            session, [key for key in keys if key and key.profile_id in self._profiles]
        )
        self.changed_versions: dict[RecordKey, Version] = {}
        self.applied_writes: dict[RecordKey, BaseWrite] = {}
        self.rows: dict[RecordKey, bytes | None] = {}
        """The new row of each applied write, as JSON, or None for a deletion."""
        self.known_write_ids: set[UUID] = set()
        """The changed versions that the caller's phone already holds exactly."""

    def apply_write(self, write: BaseWrite) -> bool:
        """Returns False for a stale write, and raises `AminoteError` for a refused one."""
        key = write.key
        current = self.versions.get(key)
        author_id = self._authorize_write(write, current)
        if current and current.write_id == write.write_id:
            self._restore_author(write, current)
            return True
        if current and current.write_id != write.base_write_id:
            self._restore_author(write, current)
            return False

        row = serialize_row(write)
        byte_count = ENVELOPE_BYTES + len(row or b"") + len(serialize_json(write.history))
        self._reserve_storage(write, byte_count - (current.byte_count if current else 0))
        self._set_version(
            Version(
                *key,
                self._take_sequence(key),
                write.updated_at,
                write.write_id,
                author_id,
                write.filed_on or UNDATED,
                write.history,
                byte_count,
            )
        )
        self.applied_writes[key] = write
        self.rows[key] = row
        if current is None or current.entered_by == author_id:
            self.known_write_ids.add(write.write_id)
        return True

    def _authorize_write(self, write: BaseWrite, current: Version | None) -> UUID | None:
        """Returns the record's author after the write."""
        access = self._profiles[write.profile_id].permissions.get_access(write.entity)
        author_id = current.entered_by if current else None
        if author_id is None and self._claims_authorship(write, current):
            author_id = self._user_id
        if access is EntityAccess.WRITE:
            return author_id
        if access is EntityAccess.WRITE_OWN:
            is_own = current.entered_by == self._user_id if current else author_id == self._user_id
            # An ID that derives from a feed or a plan is used again after its record is deleted.
            if is_own or (
                current and write.data and not get_record_data(self._session, [write.key])
            ):
                return self._user_id
        raise PermissionDeniedError

    def _claims_authorship(self, write: BaseWrite, current: Version | None) -> bool:
        """After a restore, phones upload other members' records too, and list their own."""
        if self._authored_write_ids is None:
            return current is None
        return write.write_id in self._authored_write_ids

    def _restore_author(self, write: BaseWrite, current: Version) -> None:
        if current.entered_by is None and self._claims_authorship(write, current):
            sequence = self._take_sequence(write.key)
            self._set_version(current._replace(sequence=sequence, entered_by=self._user_id))

    def _reserve_storage(self, write: BaseWrite, added_bytes: int) -> None:
        """A profile's own record always fits, since its row has been created by now."""
        is_over_quota = added_bytes > max(0, self._free_bytes[write.profile_id])
        if is_over_quota and write.entity != PROFILE_ENTITY:
            raise StorageQuotaExceededError
        self._free_bytes[write.profile_id] -= added_bytes
        self._profiles[write.profile_id].byte_count += added_bytes

    def _take_sequence(self, key: RecordKey) -> int:
        profile = self._profiles[key.profile_id]
        profile.sequence += 1
        return profile.sequence

    def _set_version(self, version: Version) -> None:
        key = version.key
        self.versions[key] = self.changed_versions[key] = version
