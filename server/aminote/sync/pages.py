"""Chooses the versions of one page: new changes first, then what first downloads still lack."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.orm import Session

from aminote.sync.cursor import Cursor, DownloadPosition
from aminote.sync.errors import EpochChangedError
from aminote.sync.models import UNDATED, RecordVersion
from aminote.sync.records import SELECT_VERSIONS, Version, list_versions_after
from aminote.sync.schemas import Download

PAGE_SIZE = 500


def list_download_versions(
    session: Session, profile_id: UUID, position: DownloadPosition, max_count: int
) -> list[Version]:
    rows = session.execute(
        SELECT_VERSIONS.where(
            RecordVersion.profile_id == profile_id,
            RecordVersion.sequence <= position.last_sequence,
            tuple_(RecordVersion.filed_on, RecordVersion.sequence) < position[1:],
        )
        .order_by(RecordVersion.filed_on.desc(), RecordVersion.sequence.desc())
        .limit(max_count)
    )
    return list(map(Version._make, rows))


def read_page(
    session: Session, cursor: Cursor, latest_sequences: Mapping[UUID, int]
) -> tuple[list[Version], Cursor]:
    """Returns the versions and the next cursor. `latest_sequences` is by profile ID."""
    versions: list[Version] = []
    next_cursor = Cursor(cursor.epoch)
    for profile_id, latest_sequence in latest_sequences.items():
        sequence = cursor.sequences.get(profile_id, latest_sequence)
        if sequence > latest_sequence:
            # Only a restore moves a sequence backward; the epoch was not rotated after it.
            raise EpochChangedError
        if sequence < latest_sequence and len(versions) < PAGE_SIZE:
            versions += list_versions_after(
                session, profile_id, sequence, PAGE_SIZE - len(versions)
            )
            sequence = versions[-1].sequence
        next_cursor.sequences[profile_id] = sequence
        if profile_id not in cursor.sequences:
            next_cursor.downloads[profile_id] = DownloadPosition(sequence, UNDATED, sequence + 1)
        elif profile_id in cursor.downloads:
            next_cursor.downloads[profile_id] = cursor.downloads[profile_id]

    # The profile that has received least goes first, so that every Today opens early.
    downloads = next_cursor.downloads
    for profile_id in sorted(downloads, key=lambda key: downloads[key].filed_on, reverse=True):
        max_count = PAGE_SIZE - len(versions)
        if max_count == 0:
            break
        position = downloads.pop(profile_id)
        page = list_download_versions(session, profile_id, position, max_count)
        versions += page
        if len(page) == max_count:
            last = page[-1]
            downloads[profile_id] = position._replace(
                filed_on=last.filed_on, sequence=last.sequence
            )
    return versions, next_cursor


def describe_downloads(cursor: Cursor) -> list[Download]:
    return [
        Download(
            profile_id=profile_id,
            complete_from=None if filed_on == UNDATED else filed_on + timedelta(days=1),
        )
        for profile_id, (_last_sequence, filed_on, _sequence) in cursor.downloads.items()
    ]
