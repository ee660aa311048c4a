import re
import tomllib
from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.orm import Session

from aminote.diagnoses.codes import normalize_code
from aminote.diagnoses.codes_file import read_codes
from aminote.diagnoses.models import DiagnosisCode
from aminote.importing.import_file import ProgressCallback, open_text
from aminote.importing.loading import claim_bundled_load, mark_as_imported, store_rows
from aminote.word_search.vocabulary import refresh_search_index
from aminote.word_search.words import RELATED_WORDS_PATH, build_search_vector

DATASET_NAME = "diagnosis_codes"
DATA_DIRECTORY = Path(__file__).parent / "data"
BUNDLED_CODES_PATH = DATA_DIRECTORY / "icd10cm_codes_2022.txt.gz"
SYNONYMS_PATH = DATA_DIRECTORY / "synonyms.toml"
# About half of all codes repeat an injury for a later visit.
FOLLOW_UP_PATTERN = re.compile(r", (sequela|subsequent encounter)")
# Marks the usual case, so it must not make a label rank as longer.
IMPLIED_TEXT_PATTERN = re.compile(r"unspecified|, initial encounter( for closed fracture)?$")
# These chapters describe how an injury happened, such as "Pecked by chicken".
EXTERNAL_CAUSE_PREFIXES = ("V", "W", "X", "Y")


def load_bundled_codes(session: Session) -> None:
    if claim_bundled_load(
        session, DATASET_NAME, [BUNDLED_CODES_PATH, SYNONYMS_PATH, RELATED_WORDS_PATH]
    ):
        replace_codes(session, BUNDLED_CODES_PATH)


def import_codes(session: Session, path: Path, on_progress: ProgressCallback | None = None) -> int:
    """Replace every code. Return the number stored."""
    mark_as_imported(session, DATASET_NAME)
    return replace_codes(session, path, on_progress)


def read_code_table(path: Path) -> dict[str, list[str]]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def replace_codes(session: Session, path: Path, on_progress: ProgressCallback | None = None) -> int:
    synonyms = {
        normalize_code(code): names for code, names in read_code_table(SYNONYMS_PATH).items()
    }
    curated_ranks = {code: index - len(synonyms) for index, code in enumerate(synonyms)}
    session.execute(delete(DiagnosisCode))
    with open_text(path, on_progress) as text:
        rows = (
            {
                "code": code,
                "name": label,
                "synonyms": synonyms.get(code, []),
                "search_vector": build_search_vector([label, *synonyms.get(code, [])]),
                "search_rank": curated_ranks.get(code) or get_label_rank(label),
                "is_secondary": is_secondary_code(code, label),
            }
            for code, label in read_codes(text)
        )
        code_count = store_rows(session, DiagnosisCode, rows)
    refresh_search_index(session, DiagnosisCode)
    return code_count


def is_secondary_code(code: str, label: str) -> bool:
    return code.startswith(EXTERNAL_CAUSE_PREFIXES) or FOLLOW_UP_PATTERN.search(label) is not None


def get_label_rank(label: str) -> int:
    """A short label is usually the general diagnosis."""
    return len(IMPLIED_TEXT_PATTERN.sub("", label.lower()))
