"""Converts article HTML to blocks of plain text, so that no markup reaches the app."""

from html.parser import HTMLParser

import nh3

from aminote.diagnoses.schemas import ArticleBlock, BlockKind

BLOCK_KINDS_BY_TAG: dict[str, BlockKind] = {
    "h1": "heading",
    "h2": "heading",
    "h3": "heading",
    "h4": "heading",
    "p": "paragraph",
    "div": "paragraph",
    "tr": "paragraph",
    "li": "list_item",
}
LIST_TAGS = frozenset({"ul", "ol"})
SEPARATOR_TAGS = frozenset({"br", "td", "th"})


class BlockCollector(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.blocks: list[ArticleBlock] = []
        self._open_kinds: list[BlockKind] = []
        self._list_depth = 0
        self._text = ""

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in SEPARATOR_TAGS:
            self._text += " "
            return
        self.end_block()
        if tag in LIST_TAGS:
            self._list_depth += 1
        else:
            self._open_kinds.append(BLOCK_KINDS_BY_TAG[tag])

    def handle_endtag(self, tag: str) -> None:
        if tag in SEPARATOR_TAGS:
            return
        self.end_block()
        if tag in LIST_TAGS:
            self._list_depth -= 1
        else:
            self._open_kinds.pop()

    def handle_data(self, data: str) -> None:
        self._text += data

    def end_block(self) -> None:
        text = " ".join(self._text.split())
        self._text = ""
        if text:
            self.blocks.append(ArticleBlock(kind=self._get_kind(), text=text))

    def _get_kind(self) -> BlockKind:
        if self._list_depth:
            return "list_item" if self._list_depth == 1 else "nested_list_item"
        return self._open_kinds[-1] if self._open_kinds else "paragraph"


def convert_html_to_blocks(html: str) -> list[ArticleBlock]:
    # nh3 drops scripts and styles with their content, unwraps other tags and balances the rest.
    sanitized_html = nh3.clean(html, tags={*BLOCK_KINDS_BY_TAG, *LIST_TAGS, *SEPARATOR_TAGS})
    collector = BlockCollector()
    collector.feed(sanitized_html)
    collector.close()
    collector.end_block()
    return collector.blocks
