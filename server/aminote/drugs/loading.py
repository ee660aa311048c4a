import tomllib
from collections.abc import Iterable
from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from aminote.drugs.mappings_file import read_drugs
from aminote.drugs.models import Drug
from aminote.drugs.schemas import DrugEntry
from aminote.importing.import_file import ProgressCallback, open_text
from aminote.importing.loading import claim_bundled_load, store_rows
from aminote.word_search.vocabulary import refresh_search_index
from aminote.word_search.words import RELATED_WORDS_PATH, build_search_vector

STARTER_LIST_PATH = Path(__file__).parent / "data" / "starter_drugs.toml"


def read_starter_drugs() -> list[DrugEntry]:
    entries = tomllib.loads(STARTER_LIST_PATH.read_text(encoding="utf-8"))["drugs"]
    return [DrugEntry.model_validate(entry) for entry in entries]


def load_starter_drugs(session: Session) -> None:
    if not claim_bundled_load(session, "starter_drugs", [STARTER_LIST_PATH, RELATED_WORDS_PATH]):
        return
    replace_drugs(session, read_starter_drugs(), is_starter=True)


def import_drugs(session: Session, path: Path, on_progress: ProgressCallback | None = None) -> int:
    """Replace the imported drugs, keeping the starter list. Return the number stored."""
    with open_text(path, on_progress) as text:
        return replace_drugs(session, read_drugs(text), is_starter=False)


def replace_drugs(session: Session, entries: Iterable[DrugEntry], *, is_starter: bool) -> int:
    session.execute(delete(Drug).where(Drug.is_starter == is_starter))
    kept_keys = set(session.scalars(select(Drug.key)))
    entries_by_key = {entry.name.lower(): entry for entry in entries}
    rows = (
        convert_entry(entry)
        | {
            "key": key,
            "is_starter": is_starter,
            "search_rank": index - len(entries_by_key) if is_starter else len(entry.name),
        }
        for index, (key, entry) in enumerate(entries_by_key.items())
        if key not in kept_keys
    )
    row_count = store_rows(session, Drug, rows)
    refresh_search_index(session, Drug)
    return row_count


def convert_entry(entry: DrugEntry) -> dict[str, object]:
    synonyms = [entry.generic_name, *entry.synonyms] if entry.generic_name else entry.synonyms
    return {
        "name": entry.name,
        "generic_name": entry.generic_name,
        "label_set_id": entry.label_set_id,
        "synonyms": synonyms,
        "is_secondary": False,
        "search_vector": build_search_vector([entry.name, *synonyms, *entry.keywords]),
    }
