from datetime import date, datetime

from sqlalchemy.orm import Mapped

from aminote.health_records.models.base import HealthRecord, JsonArray, JsonObject
from aminote.health_records.schemas.sick_days import Alertness, SickDayEventKind, UrineKetones


class SickDayStage(HealthRecord):
    __tablename__ = "sick_day_stages"

    name: Mapped[str]
    created_at: Mapped[datetime]
    targets: Mapped[JsonArray]
    feeds: Mapped[JsonArray]
    instructions: Mapped[str]


class SickDayEvent(HealthRecord):
    __tablename__ = "sick_day_events"

    kind: Mapped[SickDayEventKind]
    stage: Mapped[JsonObject | None]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]


class CheckIn(HealthRecord):
    __tablename__ = "check_ins"

    temperature: Mapped[JsonObject | None]
    vomit_count: Mapped[int | None]
    urine_ketones: Mapped[UrineKetones | None]
    blood_ketones: Mapped[float | None]
    glucose: Mapped[JsonObject | None]
    alertness: Mapped[Alertness | None]
    note: Mapped[str]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]
