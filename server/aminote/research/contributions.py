"""Copies synced entries to the research store. Every function requires the profile's lock."""

from collections.abc import Collection, Iterable
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from aminote.bulk import upsert_rows
from aminote.health_records.models.clinical import ProfileDetails
from aminote.health_records.models.medications import Medication
from aminote.health_records.registry import PROFILE_ENTITY
from aminote.research.deidentification import (
    SHARED_ENTITIES,
    Subject,
    deidentify_record,
    get_shared_entities,
)
from aminote.research.errors import ConsentRequiredError
from aminote.research.models import ConsentStatus, ResearchConsent, ResearchLink, ResearchRecord
from aminote.research.schemas import ContributionResult, ResearchField
from aminote.sync.records import get_record_data, group_record_ids, list_versions_after
from aminote.sync.schemas import BaseWrite, RecordKey

# Bounds the time for which one request holds the profile's lock.
BATCH_SIZE = 2000
# The entities that `load_subject` reads.
SUBJECT_ENTITIES = (PROFILE_ENTITY, "medication")


def load_subject(session: Session, profile_id: UUID, reference_date: date) -> Subject:
    details = session.get_one(ProfileDetails, (profile_id, profile_id))
    medications = session.scalars(select(Medication).where(Medication.profile_id == profile_id))
    label_set_ids = {medication.id: medication.label_set_id for medication in medications}
    return Subject(details.disorder, details.birth_date, reference_date, label_set_ids)


def contribute_entries(session: Session, profile_id: UUID) -> ContributionResult:
    consent = session.get(ResearchConsent, profile_id)
    if consent is None or consent.status is not ConsentStatus.ACTIVE:
        raise ConsentRequiredError

    versions = list_versions_after(session, profile_id, consent.contributed_sequence, BATCH_SIZE)
    if not versions:
        return ContributionResult(added_count=0, has_more=False)
    consent.contributed_sequence = versions[-1].sequence

    entities = get_shared_entities(consent.categories)
    records = get_record_data(
        session, (version.key for version in versions if version.entity in entities)
    )
    subject = load_subject(session, profile_id, consent.reference_date)
    links, research_records = [], []
    for key, record in records.items():
        link_id = uuid4()
        fields = deidentify_record(key.entity, record, subject)
        day_offset = fields.pop(ResearchField.DAY_OFFSET)
        links.append(
            {"id": link_id, "profile_id": profile_id, "entity": key.entity, "record_id": key.id}
        )
        research_records.append(
            {
                "link_id": link_id,
                "pseudonym": consent.pseudonym,
                "day_offset": day_offset,
                "fields": fields,
            }
        )
    delete_contributions(session, records.keys())
    upsert_rows(session, ResearchLink, links)
    upsert_rows(session, ResearchRecord, research_records)
    return ContributionResult(added_count=len(records), has_more=len(versions) == BATCH_SIZE)


def delete_contributions(session: Session, keys: Iterable[RecordKey]) -> None:
    for (profile_id, entity), record_ids in group_record_ids(keys).items():
        session.execute(
            delete(ResearchLink).where(
                ResearchLink.profile_id == profile_id,
                ResearchLink.entity == entity,
                ResearchLink.record_id.in_(record_ids),
            )
        )


def propagate_writes(session: Session, writes: Collection[BaseWrite]) -> None:
    """Deletes the contributions of deleted entries, whatever the status of consent.

    After a change to the subject, such as a corrected birth date, all entries are copied again.
    """
    delete_contributions(
        session,
        (write.key for write in writes if write.data is None and write.entity in SHARED_ENTITIES),
    )
    profile_ids = {write.profile_id for write in writes if write.entity in SUBJECT_ENTITIES}
    if profile_ids:
        session.execute(
            update(ResearchConsent)
            .where(ResearchConsent.profile_id.in_(profile_ids))
            .values(contributed_sequence=0)
        )
