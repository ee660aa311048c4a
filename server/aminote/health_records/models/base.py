from typing import Annotated, Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aminote.database import Base
from aminote.profiles.models import ProfileReference

JsonObject = Annotated[dict[str, Any], mapped_column(JSONB)]
JsonArray = Annotated[list[dict[str, Any]], mapped_column(JSONB)]


class HealthRecord(Base):
    __abstract__ = True

    profile_id: Mapped[ProfileReference] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
