import tomllib
from collections import defaultdict
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from aminote.diagnoses.code_loading import DATA_DIRECTORY, read_code_table
from aminote.diagnoses.codes import normalize_code
from aminote.diagnoses.html_blocks import convert_html_to_blocks
from aminote.diagnoses.models import Article, DiagnosisCode
from aminote.diagnoses.topics_file import read_topics
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import ProgressCallback, open_binary
from aminote.importing.loading import claim_bundled_load, store_rows
from aminote.word_search.words import split_words

ARTICLES_DIRECTORY = DATA_DIRECTORY / "articles"
TOPIC_CODES_PATH = DATA_DIRECTORY / "topic_codes.toml"
MEDLINEPLUS_CREDIT = "MedlinePlus, National Library of Medicine"


class TopicCounts(NamedTuple):
    read_count: int
    stored_count: int


def load_bundled_articles(session: Session) -> None:
    paths = sorted(ARTICLES_DIRECTORY.glob("*.toml"))
    if claim_bundled_load(session, "bundled_articles", paths):
        session.execute(delete(Article).where(~Article.is_official))
        store_rows(session, Article, map(read_bundled_article, paths))


def read_bundled_article(path: Path) -> dict[str, object]:
    article = tomllib.loads(path.read_text(encoding="utf-8"))
    return {
        "is_official": False,
        "title": article["title"],
        "codes": [normalize_code(code) for code in article["codes"]],
        "blocks": convert_html_to_blocks(article["html"]),
        "source_name": article["source_name"],
        "url": article["url"],
    }


def import_topics(
    session: Session, path: Path, on_progress: ProgressCallback | None = None
) -> TopicCounts:
    """Replace the official articles with the file's English topics that match a code."""
    codes_by_title = map_titles_to_codes(session)
    rows_by_title: dict[str, dict[str, object]] = {}
    read_count = 0
    with open_binary(path, on_progress) as reader:
        for topic in read_topics(reader):
            read_count += 1
            if codes := codes_by_title.get(normalize_title(topic.title)):
                rows_by_title[topic.title] = {
                    **topic._asdict(),
                    "is_official": True,
                    "codes": codes,
                    "source_name": MEDLINEPLUS_CREDIT,
                }
    if not read_count:
        raise ImportFileError("the file has no English health-topic element with a full-summary")
    session.execute(delete(Article).where(Article.is_official))
    return TopicCounts(read_count, store_rows(session, Article, rows_by_title.values()))


def map_titles_to_codes(session: Session) -> dict[str, list[str]]:
    """A title that the curated table lacks maps to the codes whose label is that title."""
    codes_by_label: defaultdict[str, list[str]] = defaultdict(list)
    for code, label in session.execute(select(DiagnosisCode.code, DiagnosisCode.name)):
        codes_by_label[normalize_title(label)].append(code)
    return codes_by_label | {
        normalize_title(title): [normalize_code(code) for code in codes]
        for title, codes in read_code_table(TOPIC_CODES_PATH).items()
    }


def normalize_title(title: str) -> str:
    return " ".join(split_words(title))
