"""Applies a batch of writes. A write applies only to the version that it was based on."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from aminote.auth.sessions import Caller
from aminote.errors import AminoteError
from aminote.installation import get_epoch
from aminote.research.contributions import propagate_writes
from aminote.sync.admission import Admission, admit_writes
from aminote.sync.cursor import decode_cursor
from aminote.sync.errors import EpochChangedError
from aminote.sync.models import UNDATED
from aminote.sync.notifications import notify_profiles_changed
from aminote.sync.pull import pull_changes
from aminote.sync.records import Version, get_changes, get_versions, store_writes
from aminote.sync.schemas import BaseWrite, InvalidWrite, PushRequest, PushResponse, RecordKey


def push_writes(session: Session, caller: Caller, request: PushRequest) -> PushResponse:
    user_id = caller.user_id
    cursor = decode_cursor(request.since) if request.since else None
    epoch = get_epoch(session)
    if request.epoch not in (None, epoch) or (cursor and cursor.epoch != epoch):
        raise EpochChangedError

    admission = admit_writes(session, user_id, request.writes)
    keys = [write.key for write in request.writes]
    versions = get_versions(
        session, [key for key in keys if key and key.profile_id in admission.profiles]
    )

    # The records of a restore get their author from `restore_authorship`.
    creator_id = user_id if request.authored_write_ids is None else None
    applied_writes: dict[RecordKey, BaseWrite] = {}
    rejected_keys: dict[int, RecordKey | None] = {}
    for index, (key, write) in enumerate(zip(keys, request.writes, strict=True)):
        if key is None or isinstance(write, InvalidWrite) or index in admission.refusals:
            rejected_keys[index] = key
            continue
        current = versions.get(key)
        if current and current.write_id == write.write_id:
            continue
        if current is None or current.write_id == write.base_write_id:
            author_id = current.entered_by if current else creator_id
            profile = admission.profiles[key.profile_id]
            profile.sequence = sequence = profile.sequence + 1
            versions[key] = Version(
                *key,
                sequence,
                write.updated_at,
                write.write_id,
                author_id,
                write.filed_on or UNDATED,
                write.history,
            )
            applied_writes[key] = write
        else:
            rejected_keys[index] = key

    store_writes(session, applied_writes.values(), (versions[key] for key in applied_writes))
    propagate_writes(session, applied_writes.values())
    attributed_keys = restore_authorship(session, user_id, request, admission, versions)
    changed_keys = [*applied_writes, *attributed_keys]
    # A caller who receives a page with this response needs no prompt to pull.
    informed_session_id = caller.session_id if cursor else None
    notify_profiles_changed(session, {key.profile_id for key in changed_keys}, informed_session_id)

    records = get_current_records(session, versions, rejected_keys.values())
    results = [{"write_id": write.write_id, "outcome": "applied"} for write in request.writes]
    for index, rejected_key in rejected_keys.items():
        record = records.get(rejected_key) if rejected_key else None
        results[index] |= describe_rejection(admission.refusals.get(index), record)
    applied_write_ids = {write.write_id for write in applied_writes.values()}
    page = cursor and pull_changes(session, user_id, cursor, applied_write_ids)
    return PushResponse(epoch=epoch, results=results, page=page)


def restore_authorship(
    session: Session,
    user_id: UUID,
    request: PushRequest,
    admission: Admission,
    versions: dict[RecordKey, Version],
) -> list[RecordKey]:
    """Credits the caller with the listed records that have no author. Returns their keys."""
    if not request.authored_write_ids:
        return []
    write_ids = set(request.authored_write_ids)
    attributed_keys = []
    for key in (write.key for write in request.writes if write.write_id in write_ids):
        if key in versions and versions[key].entered_by is None:
            profile = admission.profiles[key.profile_id]
            profile.sequence += 1
            versions[key] = versions[key]._replace(sequence=profile.sequence, entered_by=user_id)
            attributed_keys.append(key)
    store_writes(session, [], (versions[key] for key in attributed_keys))
    return attributed_keys


def get_current_records(
    session: Session, versions: dict[RecordKey, Version], keys: Iterable[RecordKey | None]
) -> dict[RecordKey, dict[str, Any]]:
    existing_versions = [versions[key] for key in keys if key in versions]
    changes = get_changes(session, existing_versions)
    return {version.key: change for version, change in zip(existing_versions, changes, strict=True)}


def describe_rejection(
    refusal: AminoteError | None, record: dict[str, Any] | None
) -> dict[str, Any]:
    if refusal is None:
        return {"outcome": "stale", "record": record}
    return {
        "outcome": "refused",
        "status": refusal.status,
        "code": refusal.code,
        "fields": refusal.fields,
        "record": record,
    }
