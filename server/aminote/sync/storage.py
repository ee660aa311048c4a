"""Stores a batch. Each round trip costs more than the work in it, so it is one statement."""

from collections import defaultdict
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Executable, func, select, update
from sqlalchemy.orm import Session

from aminote.bulk import bind_json_rows, create_upsert, match_any_id, read_json_rows
from aminote.database import serialize_json
from aminote.health_records.registry import ENTITIES
from aminote.profiles.models import Profile
from aminote.rate_limits import INCREMENT_COUNTER, MINUTE, RateLimit, RateLimiter, check_counter
from aminote.research.contributions import propagate_writes
from aminote.settings import ApiSettings
from aminote.sync.admission import Admission
from aminote.sync.batch import Batch
from aminote.sync.models import RecordVersion
from aminote.sync.notifications import NOTIFY_MEMBERS, bind_notification
from aminote.sync.records import delete_record_data

PROFILE_COLUMNS = ("id", "sequence", "byte_count")


@lru_cache(maxsize=256)
def create_store_statement(entities: frozenset[str]) -> Executable:
    """Writes versions, rows and profiles, notifies the members, and returns the rate counter."""
    totals = read_json_rows(Profile, PROFILE_COLUMNS)
    update_profiles = (
        update(Profile)
        .where(Profile.id == totals.c.id, match_any_id(Profile.id))
        .values(sequence=totals.c.sequence, byte_count=totals.c.byte_count)
    )
    models = [RecordVersion, *(ENTITIES[entity].model for entity in entities)]
    notification_count = select(func.count()).select_from(NOTIFY_MEMBERS.cte()).scalar_subquery()
    return select(INCREMENT_COUNTER.cte(), notification_count).add_cte(
        update_profiles.cte(), *(create_upsert(model).cte() for model in models)
    )


def store_batch(
    session: Session,
    settings: ApiSettings,
    admission: Admission,
    batch: Batch,
    informed_session_id: UUID | None,
) -> None:
    """Raises `RateLimitedError` past the write rate, which rolls the batch back."""
    versions = batch.changed_versions.values()
    profile_ids = {version.profile_id for version in versions}
    profile_rows = (
        {name: getattr(admission.profiles[profile_id], name) for name in PROFILE_COLUMNS}
        for profile_id in profile_ids
    )
    rate_limit = RateLimit(
        f"write-bytes:{admission.state.caller.user_id}",
        settings.write_bytes_per_account_per_minute,
        MINUTE,
    )
    written_bytes = sum(version.byte_count for version in versions)
    parameters = {
        **bind_json_rows(
            RecordVersion, (serialize_json(version._asdict()) for version in versions)
        ),
        **bind_json_rows(Profile, map(serialize_json, profile_rows)),
        **bind_notification(profile_ids, informed_session_id),
        **RateLimiter(session, settings).bind_hits(rate_limit, written_bytes),
    }
    rows_by_entity = defaultdict(list)
    for key, row in batch.rows.items():
        if row is not None:
            rows_by_entity[key.entity].append(row)
    for entity, rows in rows_by_entity.items():
        parameters |= bind_json_rows(ENTITIES[entity].model, rows)

    statement = create_store_statement(frozenset(rows_by_entity))
    check_counter(rate_limit, session.connection().execute(statement, parameters).one())
    delete_record_data(session, (key for key, row in batch.rows.items() if row is None))
    propagate_writes(session, batch.applied_writes.values())
