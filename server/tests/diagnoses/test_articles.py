from html import escape

import pytest

from aminote.diagnoses.article_loading import load_bundled_articles
from aminote.diagnoses.code_loading import import_codes
from aminote.diagnoses.html_blocks import convert_html_to_blocks
from tests.support.imports import run_command, write_file

DOCTYPE = '<!DOCTYPE health-topics PUBLIC "-//NLM//DTD health-topics //EN" "missing.dtd">'


def create_topic(title, html="<p>Official text.</p>", language="English", url=None):
    url = url or "https://medlineplus.gov/topic.html"
    return (
        f'<health-topic title="{title}" url="{url}" language="{language}">'
        f"<full-summary>{escape(html)}</full-summary></health-topic>"
    )


@pytest.fixture
def import_topics(command_environment, session, tmp_path):
    load_bundled_articles(session)
    session.commit()

    def import_topics(*topics, doctype=DOCTYPE):
        content = "\n".join([doctype, "<health-topics>", *topics, "</health-topics>"])
        return run_command("diagnoses", "import-topics", write_file(tmp_path / "t.xml", content))

    return import_topics


@pytest.fixture
def get_article(import_topics, user):
    return lambda code: user.get(f"/diagnoses/{code}/article").json()


def test_bundled_article_is_marked_as_unofficial(get_article):
    article = get_article("e700")
    assert (article["title"], article["isOfficial"]) == ("Phenylketonuria (PKU)", False)


def test_code_without_an_article_falls_back_to_its_category(get_article):
    assert get_article("F90.2")["matchedCode"] == "F90"


@pytest.mark.parametrize("code", ["Z99.9", "eczema!"])
def test_code_without_any_article_is_not_found(get_article, code):
    assert get_article(code)["code"] == "not_found"


def test_official_text_takes_precedence_for_the_same_code(import_topics, get_article):
    import_topics(create_topic("Phenylketonuria"))
    assert get_article("E70.0")["blocks"] == [{"kind": "paragraph", "text": "Official text."}]


@pytest.mark.parametrize("code", ["E71.0", "E71.118", "E72.11", "E72.20", "E70.21"])
def test_general_topic_does_not_hide_a_disorders_article(import_topics, get_article, code):
    import_topics(
        create_topic("Amino Acid Metabolism Disorders"), create_topic("Metabolic Disorders")
    )
    assert get_article(code)["isOfficial"] is False


def test_topic_named_like_a_label_gets_its_code(import_topics, get_article, session, tmp_path):
    import_codes(session, write_file(tmp_path / "codes.txt", "M109    Gout, unspecified"))
    session.commit()
    import_topics(create_topic("Gout"))
    assert get_article("M10.9")["title"] == "Gout"


def test_spanish_topic_with_the_same_title_is_ignored(import_topics, get_article):
    import_topics(create_topic("Osteoporosis"), create_topic("Osteoporosis", "Texto", "Spanish"))
    assert get_article("M81.0")["blocks"][0]["text"] == "Official text."


def test_second_import_replaces_the_first(import_topics, get_article):
    import_topics(create_topic("Asthma"))
    import_topics(create_topic("Eczema"))
    assert [get_article(code)["isOfficial"] for code in ("J45", "L20")] == [False, True]


@pytest.mark.parametrize(
    ("topic", "expected_message"),
    [
        ("<health-topic title=Eczema>", "line 4: invalid XML"),
        (create_topic(""), "line 4: health-topic has no title"),
        (create_topic("Eczema", url="https://example.org/"), "line 4: url"),
    ],
    ids=["syntax", "title", "url"],
)
def test_invalid_topic_is_named_and_nothing_changes(
    import_topics, get_article, topic, expected_message
):
    assert expected_message in import_topics(create_topic("Asthma"), topic).stderr
    assert get_article("J45")["isOfficial"] is False


def test_entity_declaration_is_refused(import_topics):
    result = import_topics(create_topic("Asthma"), doctype='<!DOCTYPE a [<!ENTITY b "c">]>')
    assert "line 1: XML entities are not allowed" in result.stderr


@pytest.mark.parametrize(
    ("html", "expected_blocks"),
    [
        ("<h3>Why?</h3>Loose\n text", [("heading", "Why?"), ("paragraph", "Loose text")]),
        ('<p>A <a href="x">link</a>,<br>1 &lt; 2</p>', [("paragraph", "A link, 1 < 2")]),
        ("<p>A<script>run()</script><style>p{}</style><img src=x>", [("paragraph", "A")]),
        ("</li></p><p>Unbalanced</ul>", [("paragraph", "Unbalanced")]),
        (
            "<ul><li><p>A</p><ol><li>B</ol><li>C</ul>",
            [("list_item", "A"), ("nested_list_item", "B"), ("list_item", "C")],
        ),
    ],
)
def test_html_becomes_plain_text_blocks(html, expected_blocks):
    assert [(block.kind, block.text) for block in convert_html_to_blocks(html)] == expected_blocks
