import hashlib
from collections.abc import Iterable, Mapping
from itertools import islice
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from aminote.bulk import upsert_rows
from aminote.database import Base
from aminote.importing.models import DatasetVersion

BATCH_SIZE = 5000


def lock_reference_data(session: Session) -> None:
    """Serializes imports until the transaction ends. Readers are not blocked."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(DatasetVersion.__tablename__))))


def claim_bundled_load(session: Session, name: str, paths: Iterable[Path]) -> bool:
    """Return whether the caller must load `paths`: they changed, and no import replaced them."""
    checksum = hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()
    version = session.get(DatasetVersion, name)
    if version is not None and version.bundle_checksum in (None, checksum):
        return False
    session.merge(DatasetVersion(name=name, bundle_checksum=checksum))
    return True


def mark_as_imported(session: Session, name: str) -> None:
    session.merge(DatasetVersion(name=name, bundle_checksum=None))


def store_rows(session: Session, model: type[Base], rows: Iterable[Mapping[str, object]]) -> int:
    """Upsert `rows`, whose primary keys must be distinct, in batches. Return their count."""
    row_iterator = iter(rows)
    row_count = 0
    while batch := list(islice(row_iterator, BATCH_SIZE)):
        upsert_rows(session, model, batch)
        row_count += len(batch)
    return row_count
