"""Reads the versions and the data of records, for any entity in the registry."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import date
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    JSON,
    Executable,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    delete,
    func,
    select,
    true,
)
from sqlalchemy.orm import Session

from aminote.bulk import match_any_id
from aminote.database import serialize_json
from aminote.health_records.registry import ENTITIES
from aminote.sync.history import RecordHistory
from aminote.sync.models import RecordVersion
from aminote.sync.schemas import RecordKey


class Version(NamedTuple):
    """A row of `RecordVersion`, without the cost of an ORM instance."""

    profile_id: UUID
    entity: str
    id: UUID
    sequence: int
    updated_at: int
    write_id: UUID
    entered_by: UUID | None
    filed_on: date
    history: RecordHistory | dict[str, Any] | None
    byte_count: int

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.profile_id, self.entity, self.id)


SELECT_VERSIONS = select(*(getattr(RecordVersion, name) for name in Version._fields))


def create_versions_query() -> Executable:
    """Probes the primary key once for each ID, whatever the table's statistics say.

    With `id = ANY(...)` or a condition on the profile, PostgreSQL may scan a growing table instead.
    """
    ids = func.json_array_elements_text(cast(bindparam("ids", type_=Text), JSON)).table_valued(
        "value"
    )
    # The offset stops the planner from flattening the subquery into a join.
    versions = (
        SELECT_VERSIONS.where(RecordVersion.id == cast(ids.c.value, Uuid)).offset(0).lateral()
    )
    return select(versions).select_from(ids).join(versions, true())


SELECT_VERSIONS_BY_ID = create_versions_query()
SELECT_VERSIONS_AFTER = (
    SELECT_VERSIONS.where(
        RecordVersion.profile_id == bindparam("profile_id"),
        RecordVersion.sequence > bindparam("sequence"),
    )
    .order_by(RecordVersion.sequence)
    .limit(bindparam("max_count"))
)


def get_versions(session: Session, keys: Collection[RecordKey]) -> dict[RecordKey, Version]:
    ids = serialize_json([key.id for key in keys]).decode()
    rows = session.connection().execute(SELECT_VERSIONS_BY_ID, {"ids": ids})
    versions = {version.key: version for version in map(Version._make, rows)}
    return {key: versions[key] for key in versions.keys() & keys}


def list_versions_after(
    session: Session, profile_id: UUID, sequence: int, max_count: int
) -> list[Version]:
    parameters = {"profile_id": profile_id, "sequence": sequence, "max_count": max_count}
    return list(map(Version._make, session.connection().execute(SELECT_VERSIONS_AFTER, parameters)))


@cache
def create_data_query(entity: str) -> Select[Any]:
    model = ENTITIES[entity].model
    return select(model.__table__).where(
        model.profile_id == bindparam("profile_id"), match_any_id(model.id)
    )


def group_record_ids(keys: Iterable[RecordKey]) -> dict[tuple[UUID, str], list[UUID]]:
    """Groups record IDs by profile ID and entity."""
    record_ids = defaultdict(list)
    for key in keys:
        record_ids[key.profile_id, key.entity].append(key.id)
    return record_ids


def get_record_data(session: Session, keys: Iterable[RecordKey]) -> dict[RecordKey, dict[str, Any]]:
    """Returns each record's columns. A deleted record has no entry."""
    record_data = {}
    for (profile_id, entity), record_ids in group_record_ids(keys).items():
        parameters = {"profile_id": profile_id, "ids": record_ids}
        for row in session.connection().execute(create_data_query(entity), parameters):
            record_data[RecordKey(profile_id, entity, row.id)] = row._asdict()
    return record_data


def get_changes(session: Session, versions: Sequence[Version]) -> list[dict[str, Any]]:
    """Returns the fields of a `Change` for each version."""
    record_data = get_record_data(session, (version.key for version in versions))
    return [{**version._asdict(), "data": record_data.get(version.key)} for version in versions]


def delete_record_data(session: Session, keys: Iterable[RecordKey]) -> None:
    for (profile_id, entity), record_ids in group_record_ids(keys).items():
        model = ENTITIES[entity].model
        session.connection().execute(
            delete(model).where(model.profile_id == profile_id, match_any_id(model.id)),
            {"ids": record_ids},
        )
