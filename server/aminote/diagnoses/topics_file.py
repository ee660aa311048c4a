"""Parses MedlinePlus's health topics XML."""

from collections.abc import Iterator
from typing import NamedTuple
from xml.etree.ElementTree import Element, ParseError, tostring

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import iterparse

from aminote.diagnoses.html_blocks import convert_html_to_blocks
from aminote.diagnoses.schemas import ArticleBlock
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import LineCountingReader

MEDLINEPLUS_ORIGIN = "https://medlineplus.gov/"


class Topic(NamedTuple):
    title: str
    url: str
    blocks: list[ArticleBlock]


def read_topics(reader: LineCountingReader) -> Iterator[Topic]:
    """Yield each English topic that has a summary. The remote DTD is never loaded."""
    topic_line_number = 1
    try:
        for event, element in iterparse(reader, events=("start", "end")):
            if element.tag != "health-topic":
                continue
            if event == "start":
                topic_line_number = reader.line_number
                continue
            if element.get("language") == "English":
                topic = parse_topic(element, topic_line_number)
                if topic.blocks:
                    yield topic
            element.clear()
    except ParseError as error:
        raise ImportFileError(f"invalid XML: {error}", error.position[0]) from error
    except DefusedXmlException as error:
        raise ImportFileError("XML entities are not allowed", reader.line_number) from error


def parse_topic(element: Element, line_number: int) -> Topic:
    title, url = element.get("title", "").strip(), element.get("url", "")
    if not title:
        raise ImportFileError("health-topic has no title", line_number)
    # The app opens this URL under MedlinePlus's name.
    if not url.startswith(MEDLINEPLUS_ORIGIN):
        raise ImportFileError(
            f"url {url!r:.80} of {title!r} does not start with {MEDLINEPLUS_ORIGIN}", line_number
        )
    return Topic(title, url, convert_html_to_blocks(get_summary_html(element)))


def get_summary_html(topic: Element) -> str:
    summary = topic.find("full-summary")
    if summary is None:
        return ""
    # NLM escapes the HTML. Copies that were reformatted hold it as child elements.
    if len(summary):
        return tostring(summary, encoding="unicode")
    return summary.text or ""
