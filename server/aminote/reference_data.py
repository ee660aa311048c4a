from sqlalchemy.orm import Session

from aminote.diagnoses.article_loading import load_bundled_articles
from aminote.diagnoses.code_loading import load_bundled_codes
from aminote.drugs.loading import load_starter_drugs
from aminote.importing.loading import lock_reference_data
from aminote.recipes.loading import load_bundled_recipes


def load_bundled_data(session: Session) -> None:
    """Loads each bundled dataset that is missing or outdated, unless an import replaced it."""
    lock_reference_data(session)
    load_starter_drugs(session)
    load_bundled_codes(session)
    load_bundled_articles(session)
    load_bundled_recipes(session)
