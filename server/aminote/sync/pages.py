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
from aminote.sync.state import ProfileState

PAGE_SIZE = 500
MAX_PAGE_BYTES = 1_000_000


class PageBudget:
    """Counts the versions of one response. The first always fits, so that sync advances."""

    def __init__(self) -> None:
        self.remaining_count = PAGE_SIZE
        self._byte_count = 0

    def add_version(self, version: Version) -> bool:
        """Returns whether it fits. After one that does not, none does."""
        self._byte_count += version.byte_count
        is_first = self.remaining_count == PAGE_SIZE
        fits = self.remaining_count > 0 and (is_first or self._byte_count <= MAX_PAGE_BYTES)
        self.remaining_count = self.remaining_count - 1 if fits else 0
        return fits


def list_download_versions(
    session: Session, profile: ProfileState, position: DownloadPosition, max_count: int
) -> list[Version]:
    rows = session.connection().execute(
        SELECT_VERSIONS.where(
            RecordVersion.profile_id == profile.id,
            RecordVersion.sequence <= position.last_sequence,
            RecordVersion.filed_on >= profile.first_date,
            tuple_(RecordVersion.filed_on, RecordVersion.sequence) < position[1:],
        )
        .order_by(RecordVersion.filed_on.desc(), RecordVersion.sequence.desc())
        .limit(max_count)
    )
    return list(map(Version._make, rows))


def read_page(
    session: Session, cursor: Cursor, profiles: Mapping[UUID, ProfileState]
) -> tuple[list[Version], Cursor]:
    """Returns the versions that the caller may see, and a cursor that also passes the others."""
    budget = PageBudget()
    versions: list[Version] = []
    next_cursor = Cursor(cursor.epoch)
    for profile_id, profile in profiles.items():
        sequence = cursor.sequences.get(profile_id, profile.sequence)
        if sequence > profile.sequence:
            # Only a restore moves a sequence backward; the epoch was not rotated after it.
            raise EpochChangedError
        if sequence < profile.sequence and budget.remaining_count > 0:
            candidates = list_versions_after(session, profile_id, sequence, budget.remaining_count)
            for version in filter(budget.add_version, candidates):
                versions.append(version)
                sequence = version.sequence
        next_cursor.sequences[profile_id] = sequence
        if profile_id not in cursor.sequences:
            next_cursor.downloads[profile_id] = DownloadPosition(sequence, UNDATED, sequence + 1)
        elif profile_id in cursor.downloads:
            next_cursor.downloads[profile_id] = cursor.downloads[profile_id]

    # The profile that has received least goes first, so that every Today opens early.
    downloads = next_cursor.downloads
    for profile_id in sorted(downloads, key=lambda key: downloads[key].filed_on, reverse=True):
        max_count = budget.remaining_count
        if max_count == 0:
            break
        position = downloads[profile_id]
        candidates = list_download_versions(session, profiles[profile_id], position, max_count)
        page = list(filter(budget.add_version, candidates))
        versions += page
        if len(page) == len(candidates) < max_count:
            del downloads[profile_id]
        elif page:
            last = page[-1]
            downloads[profile_id] = position._replace(
                filed_on=last.filed_on, sequence=last.sequence
            )
    visible_versions = [
        version for version in versions if profiles[version.profile_id].is_visible(version)
    ]
    return visible_versions, next_cursor


def describe_downloads(cursor: Cursor) -> list[Download]:
    return [
        Download(
            profile_id=profile_id,
            complete_from=None if filed_on == UNDATED else filed_on + timedelta(days=1),
        )
        for profile_id, (_last_sequence, filed_on, _sequence) in cursor.downloads.items()
    ]
