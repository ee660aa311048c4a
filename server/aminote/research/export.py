import csv
from typing import TextIO

from sqlalchemy import select
from sqlalchemy.orm import Session

from aminote.research.models import ResearchRecord
from aminote.research.schemas import ResearchField

FETCH_SIZE = 5000


def write_dataset_csv(session: Session, output: TextIO) -> int:
    """Streams the research store to `output` and returns the row count."""
    writer = csv.DictWriter(output, ["pseudonym", *ResearchField])
    writer.writeheader()
    rows = session.execute(
        select(ResearchRecord.pseudonym, ResearchRecord.day_offset, ResearchRecord.fields)
        # The random link ID breaks ties, so that the order does not reveal when rows were added.
        .order_by(ResearchRecord.pseudonym, ResearchRecord.day_offset, ResearchRecord.link_id)
        .execution_options(yield_per=FETCH_SIZE)
    )
    row_count = 0
    for pseudonym, day_offset, fields in rows:
        writer.writerow({"pseudonym": pseudonym, ResearchField.DAY_OFFSET: day_offset, **fields})
        row_count += 1
    return row_count
