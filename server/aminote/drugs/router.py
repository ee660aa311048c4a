from fastapi import APIRouter

from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession
from aminote.drugs.schemas import DrugMatch
from aminote.drugs.service import find_drugs
from aminote.word_search.service import SearchQuery

router = APIRouter(prefix="/drugs", tags=["drugs"])


@router.get("")
def search_drugs(
    query: SearchQuery, session: DatabaseSession, _caller: CurrentCaller
) -> list[DrugMatch]:
    """Finds drugs by generic or brand name, best match first. Tolerates typos."""
    return [DrugMatch.model_validate(drug) for drug in find_drugs(session, query)]
