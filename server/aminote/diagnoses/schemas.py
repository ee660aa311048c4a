from typing import Literal

from aminote.schemas import Schema

BlockKind = Literal["heading", "paragraph", "list_item", "nested_list_item"]


class DiagnosisMatch(Schema):
    code: str
    label: str
    common_names: list[str]


class ArticleBlock(Schema):
    kind: BlockKind
    text: str
    """Plain text, never markup."""


class DiagnosisArticle(Schema):
    title: str
    matched_code: str
    """The requested code, or the nearest broader code that has an article."""
    blocks: list[ArticleBlock]
    is_official: bool
    """True for the source's own text; false for Aminote's summary, which no clinician reviewed."""
    source_name: str
    url: str
    """A page on MedlinePlus."""
