from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aminote.health_records.models.base import HealthRecord


class ImportPart(HealthRecord):
    __tablename__ = "import_parts"

    import_id: Mapped[UUID]
    file_name: Mapped[str]
    imported_at: Mapped[datetime]
    local_date: Mapped[date]
    record_entity: Mapped[str]
    record_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
