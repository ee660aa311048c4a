from fastapi import APIRouter

from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession
from aminote.diagnoses import service
from aminote.diagnoses.schemas import DiagnosisArticle, DiagnosisMatch
from aminote.schemas import ShortText
from aminote.word_search.service import SearchQuery

router = APIRouter(prefix="/diagnoses", tags=["diagnoses"])


@router.get("")
def search_diagnoses(
    query: SearchQuery, session: DatabaseSession, _caller: CurrentCaller
) -> list[DiagnosisMatch]:
    """Finds ICD-10-CM codes by code, words or common name, best match first."""
    return service.search_codes(session, query)


@router.get("/{code}/article")
def get_diagnosis_article(
    code: ShortText, session: DatabaseSession, _caller: CurrentCaller
) -> DiagnosisArticle:
    """Consumer health text for the code, else for its category, else `not_found`."""
    return service.find_article(session, code)
