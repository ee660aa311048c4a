from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from aminote.health_records.registry import ENTITIES
from aminote.research.consent import generate_reference_date
from aminote.research.contributions import load_subject
from aminote.research.deidentification import (
    SHARED_ENTITIES,
    Subject,
    deidentify_record,
    get_shared_entities,
)
from aminote.research.models import ResearchCategory, ResearchConsent, ResearchLink
from aminote.research.schemas import CategoryPreview, SampleField


def preview_categories(session: Session, profile_id: UUID) -> list[CategoryPreview]:
    consent = session.get(ResearchConsent, profile_id)
    reference_date = consent.reference_date if consent else generate_reference_date()
    subject = load_subject(session, profile_id, reference_date)
    return [
        preview_category(session, profile_id, subject, category) for category in ResearchCategory
    ]


def preview_category(
    session: Session, profile_id: UUID, subject: Subject, category: ResearchCategory
) -> CategoryPreview:
    entities = get_shared_entities([category])
    entry_count = 0
    samples = []
    for entity in entities:
        table = ENTITIES[entity].model.__table__
        is_in_profile = table.c.profile_id == profile_id
        entry_count += session.scalars(select(func.count()).where(is_in_profile)).one()
        date_column = table.c[SHARED_ENTITIES[entity].date_column]
        latest_record = session.execute(
            select(table).where(is_in_profile).order_by(date_column.desc()).limit(1)
        ).first()
        if latest_record is not None:
            fields = deidentify_record(entity, latest_record._asdict(), subject)
            samples.append([SampleField(name=name, value=value) for name, value in fields.items()])

    contributed_count = session.scalar(
        select(func.count()).where(
            ResearchLink.profile_id == profile_id, ResearchLink.entity.in_(entities)
        )
    )
    return CategoryPreview(
        category=category,
        entry_count=entry_count,
        contributed_count=contributed_count,
        samples=samples,
    )
