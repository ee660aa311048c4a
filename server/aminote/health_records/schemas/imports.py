from typing import Annotated
from uuid import UUID

from pydantic import Field

from aminote import limits
from aminote.schemas import Instant, LocalDate, Name, Schema


class ImportPartData(Schema):
    """Some of the records that one file added, listed so that the import can be undone."""

    import_id: UUID
    file_name: Name
    imported_at: Instant
    local_date: LocalDate
    record_entity: Name
    record_ids: Annotated[
        list[UUID], Field(max_length=limits.MAX_RECORDS_PER_IMPORT_PART, fail_fast=True)
    ]
