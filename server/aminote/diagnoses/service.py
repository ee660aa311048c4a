from sqlalchemy import select
from sqlalchemy.orm import Session

from aminote.diagnoses.codes import (
    CODE_PATTERN,
    CODE_PREFIX_PATTERN,
    format_code,
    list_code_ancestry,
    normalize_code,
)
from aminote.diagnoses.models import Article, DiagnosisCode
from aminote.diagnoses.schemas import ArticleBlock, DiagnosisArticle, DiagnosisMatch
from aminote.errors import NotFoundError
from aminote.word_search.prefixes import build_prefix_filter
from aminote.word_search.service import MAX_RESULT_COUNT, search_rows


def search_codes(session: Session, query: str) -> list[DiagnosisMatch]:
    rows = find_by_code_prefix(session, query) or search_rows(session, DiagnosisCode, query)
    return [
        DiagnosisMatch(code=format_code(row.code), label=row.name, common_names=row.synonyms)
        for row in rows
    ]


def find_by_code_prefix(session: Session, query: str) -> list[DiagnosisCode]:
    prefix = normalize_code(query)
    if not CODE_PREFIX_PATTERN.fullmatch(prefix):
        return []
    return list(
        session.scalars(
            select(DiagnosisCode)
            .where(build_prefix_filter(DiagnosisCode.code, prefix))
            .order_by(DiagnosisCode.code)
            .limit(MAX_RESULT_COUNT)
        )
    )


def find_article(session: Session, typed_code: str) -> DiagnosisArticle:
    """The most specific article wins; between two for one code, MedlinePlus's own text."""
    code = normalize_code(typed_code)
    ancestry = list_code_ancestry(code) if CODE_PATTERN.fullmatch(code) else []
    articles = session.scalars(
        select(Article)
        .where(Article.codes.overlap(ancestry))
        .order_by(Article.is_official.desc(), Article.title)
    ).all()
    for matched_code in ancestry:
        for article in articles:
            if matched_code in article.codes:
                return DiagnosisArticle(
                    title=article.title,
                    matched_code=format_code(matched_code),
                    blocks=[ArticleBlock.model_validate(block) for block in article.blocks],
                    is_official=article.is_official,
                    source_name=article.source_name,
                    url=article.url,
                )
    raise NotFoundError("Neither the code nor its category has an article.")
