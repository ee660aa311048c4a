from datetime import date, datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from aminote.health_records.enums import (
    BreastSide,
)
from aminote.health_records.models.base import HealthRecord


class Breastfeed(HealthRecord):
    __tablename__ = "breastfeeds"
    __table_args__ = (CheckConstraint("minutes > 0", name="minutes"),)

    minutes: Mapped[int]
    side: Mapped[BreastSide | None]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]
