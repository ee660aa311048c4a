"""What phones need to merge edits. The server stores it with a record and does not interpret it."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from aminote import limits
from aminote.schemas import NO_NUL_PATTERN, LocalDate, Name, Schema

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_TIMESTAMP = 2**53 - 1
MAX_FIELDS_PER_RECORD = 100

Timestamp = Annotated[int, Field(strict=True, ge=0, le=MAX_TIMESTAMP)]
FieldNames = Annotated[list[Name], Field(max_length=MAX_FIELDS_PER_RECORD)]
JsonText = Annotated[
    str, StringConstraints(max_length=limits.MAX_CONFLICT_LENGTH, pattern=NO_NUL_PATTERN)
]


class Revision(Schema):
    """One edit. `fields` is null if it created, restored or deleted the record."""

    edit_id: UUID
    user_id: UUID | None
    made_at: Timestamp
    fields: FieldNames | None


class Conflict(Schema):
    """Two edits of the same fields. Each side's values are a JSON object; null is a deletion."""

    id: Name
    resolved_at: Timestamp
    kept_by: UUID | None
    kept_values: JsonText | None
    lost_by: UUID | None
    lost_values: JsonText | None


class RecordHistory(Schema):
    """`dates` lists every date that the record was filed under, the current one last."""

    revisions: Annotated[
        list[Revision], Field(max_length=limits.MAX_RECENT_REVISIONS + MAX_FIELDS_PER_RECORD)
    ]
    conflicts: Annotated[list[Conflict], Field(max_length=limits.MAX_CONFLICTS_PER_RECORD)]
    dates: Annotated[list[LocalDate], Field(max_length=limits.MAX_RECENT_REVISIONS)]
