"""Answers a batch of writes, in one transaction."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from aminote.auth.sessions import record_session_use
from aminote.errors import AminoteError, InvalidInputError
from aminote.settings import ApiSettings
from aminote.sync.admission import Admission, admit_writes
from aminote.sync.batch import Batch
from aminote.sync.cursor import Cursor, decode_cursor
from aminote.sync.errors import EpochChangedError
from aminote.sync.pages import PageBudget
from aminote.sync.pull import create_page, pull_changes
from aminote.sync.records import get_changes
from aminote.sync.schemas import (
    BaseWrite,
    InvalidWrite,
    PullResponse,
    PushRequest,
    PushResponse,
    RecordKey,
)
from aminote.sync.storage import store_batch


def push_writes(
    session: Session, settings: ApiSettings, session_id: UUID, request: PushRequest
) -> PushResponse:
    cursor = decode_cursor(request.since) if request.since else None
    admission = admit_writes(session, session_id, request.writes)
    state = admission.state
    if request.epoch not in (None, state.epoch) or (cursor and cursor.epoch != state.epoch):
        raise EpochChangedError

    previous_sequences = {key: profile.sequence for key, profile in admission.profiles.items()}
    batch = Batch(session, admission, request, settings.storage_bytes_per_account)
    results, rejected_keys = answer_writes(admission, batch, request.writes)
    if batch.changed_versions:
        # A caller who receives a page with this response needs no prompt to pull.
        store_batch(session, settings, admission, batch, session_id if cursor else None)
    records = get_changes(session, [batch.versions[key] for key in rejected_keys.values()])
    for index, record in zip(rejected_keys, records, strict=True):
        results[index]["record"] = record

    page = cursor and read_next_page(session, admission, batch, cursor, previous_sequences)
    record_session_use(session, state.caller)
    return PushResponse(epoch=state.epoch, results=results, page=page)


def answer_write(
    batch: Batch, write: BaseWrite | InvalidWrite, refusal: AminoteError | None
) -> dict[str, Any]:
    if isinstance(write, InvalidWrite):
        refusal = InvalidInputError(fields=write.fields)
    elif refusal is None:
        try:
            outcome = "applied" if batch.apply_write(write) else "stale"
            return {"write_id": write.write_id, "outcome": outcome}
        except AminoteError as error:
            refusal = error
    return {
        "write_id": write.write_id,
        "outcome": "refused",
        "status": refusal.status,
        "code": refusal.code,
        "fields": refusal.fields,
        "record": None,
    }


def answer_writes(
    admission: Admission, batch: Batch, writes: Sequence[BaseWrite | InvalidWrite]
) -> tuple[list[dict[str, Any]], dict[int, RecordKey]]:
    """Returns the results and, by index, the keys of the records to send with them.

    It stops early when those records fill a page, and the phone sends the other writes again.
    """
    budget = PageBudget()
    results, rejected_keys = [], {}
    for index, write in enumerate(writes):
        result = answer_write(batch, write, admission.refusals.get(index))
        if result["outcome"] != "applied" and write.key in batch.versions:
            version = batch.versions[write.key]
            if result["outcome"] == "stale" or admission.profiles[version.profile_id].is_visible(
                version
            ):
                if not budget.add_version(version):
                    break
                rejected_keys[index] = version.key
        results.append(result)
    return results, rejected_keys


def read_next_page(
    session: Session,
    admission: Admission,
    batch: Batch,
    cursor: Cursor,
    previous_sequences: dict[UUID, int],
) -> PullResponse:
    """Needs no query if the cursor lacked only this batch's own writes."""
    state = admission.state
    if all(
        version.write_id in batch.known_write_ids for version in batch.changed_versions.values()
    ):
        for profile_id, sequence in previous_sequences.items():
            if cursor.sequences.get(profile_id) == sequence:
                cursor.sequences[profile_id] = state.profiles[profile_id].sequence
    is_state_stable = not admission.has_profile_writes and all(
        profile.id in admission.profiles or cursor.has_reached(profile.id, profile.sequence)
        for profile in state.profiles.values()
    )
    if is_state_stable:
        return create_page(session, state, cursor, batch.known_write_ids)
    session.commit()
    return pull_changes(session, state.caller.session_id, cursor, batch.known_write_ids)
