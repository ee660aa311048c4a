"""Lookups over everything that `prepare-database` loads, which this module loads once."""

import tomllib

import pytest
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from aminote.database import create_database_engine
from aminote.diagnoses.code_loading import SYNONYMS_PATH
from aminote.diagnoses.codes import format_code
from aminote.diagnoses.models import DiagnosisCode
from aminote.diagnoses.service import find_article, search_codes
from aminote.drugs.service import find_drugs
from aminote.settings import DatabaseSettings
from tests.support.databases import create_temporary_database
from tests.support.imports import run_command


@pytest.fixture(scope="module")
def prepared_session():
    with create_temporary_database() as database_url, pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", database_url)
        run_command("prepare-database")
        engine = create_database_engine(DatabaseSettings())
        with Session(engine) as session:
            yield session
        engine.dispose()


def test_full_code_list_is_loaded(prepared_session):
    assert prepared_session.scalar(select(func.count(DiagnosisCode.code))) == 72_750


def test_every_synonym_belongs_to_a_bundled_code(prepared_session):
    codes = set(map(format_code, prepared_session.scalars(select(DiagnosisCode.code))))
    assert tomllib.loads(SYNONYMS_PATH.read_text()).keys() - codes == set()


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("E70.0", "E70.0"),
        (" e700", "E70.0"),
        ("e71,11", "E71.110"),
        ("PKU", "E70.0"),
        ("msud", "E71.0"),
        ("ADHD", "F90.9"),
        ("GA-1", "E72.3"),
        ("b12", "E53.8"),
        ("maple syrup", "E71.0"),
        ("syrup maple", "E71.0"),
        ("phenylket", "E70.0"),
        ("attention d", "F90.9"),
        ("type 2 diabetes", "E11.9"),
        ("crohns", "K50.90"),
        ("Ménière\u2019s bilateral", "H81.03"),
        ("fracture of femur", "S72.90XA"),
        ("fracture of femur sequela", "S72.90XS"),
        ("fenylketonuria", "E70.0"),
        ("homocysteinuria", "E72.11"),
        ("exzema", "L30.9"),
        ("athsma", "J45.909"),
        ("asma", "J45.909"),
        ("diarrhoea", "R19.7"),
        ("migraine headaches", "G43.909"),
        ("broken arm", "S42.309A"),
        ("broken wrist", "S62.90XA"),
        ("sprained ankle", "S93.409A"),
        ("allergic to penicillin", "Z88.0"),
        ("diabetis", "E10.9"),
        ("sugar diabetes", "E10.9"),
        ("my son has asthma", "J45.909"),
        ("low b12", "E53.8"),
        ("pecked by chicken", "W61.33XA"),
    ],
)
def test_diagnosis_query_ranks_the_expected_code_first(prepared_session, query, expected_code):
    assert search_codes(prepared_session, query)[0].code == expected_code


@pytest.mark.parametrize("query", ["", "e", "zzzz", "zzzz syndrome", "%", "' & !:*", "\0", "哮喘"])
def test_meaningless_diagnosis_query_matches_nothing(prepared_session, query):
    assert search_codes(prepared_session, query) == []


@pytest.mark.parametrize("query", ["premature puppy", "metabolic crisis"])
def test_one_shared_word_does_not_suggest_another_diagnosis(prepared_session, query):
    assert search_codes(prepared_session, query) == []


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("kuvan", "Kuvan"),
        ("ku", "Kuvan"),
        ("kuvna", "Kuvan"),
        ("cuvan", "Kuvan"),
        ("kuvan pills", "Kuvan"),
        ("saproterin", "Sapropterin"),
        ("saprot", "Sapropterin"),
        ("palinziq", "Palynziq"),
        ("NTBC", "Nitisinone"),
        ("l-carnitine", "Levocarnitine"),
        ("b6", "Pyridoxine (vitamin B6)"),
        ("vit d", "Vitamin D"),
        ("sodium phenyl", "Sodium phenylbutyrate"),
        ("palynzik injection", "Palynziq"),
        ("adrenaline", "Epinephrine auto-injector"),
        ("valine", "Valine"),
        ("ibuprofen", "Ibuprofen"),
        ("calpol", "Acetaminophen (paracetamol)"),
        ("amoxicilin", "Amoxicillin"),
        ("kuvan t", "Kuvan"),
        ("orfadin pills", "Orfadin capsules"),
    ],
)
def test_drug_query_ranks_the_expected_name_first(prepared_session, query, expected_name):
    assert find_drugs(prepared_session, query)[0].name == expected_name


@pytest.mark.parametrize(
    "query",
    [
        *("sodium valproate", "sodium chloride", "valproic acid", "potassium citrate"),
        *("vitamin b3", "vitamin p", "glycerol suppository", "clonidine", "hydroxyzine"),
    ],
)
def test_unlisted_drug_matches_no_other_drug(prepared_session, query):
    assert [drug.name for drug in find_drugs(prepared_session, query)] == []


def test_vitamin_letter_selects_only_that_vitamin(prepared_session):
    assert [drug.name for drug in find_drugs(prepared_session, "vitamin c")] == ["Vitamin C"]


@pytest.mark.parametrize(
    "code",
    [
        *("E70.0", "E70.1", "E72.11", "E71.0", "E70.21"),
        *("E71.1", "E71.110", "E71.120", "E71.121", "E72.3"),
        *("E72.2", "E72.21", "E72.22", "E72.23", "E72.29", "E72.4"),
    ],
)
def test_each_code_of_the_six_disorders_has_its_own_article(prepared_session, code):
    assert find_article(prepared_session, code).matched_code == code
