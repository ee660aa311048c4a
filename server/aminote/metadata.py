"""Imports every module that declares a table, so that Alembic sees the whole schema."""

# ruff: noqa: F401
import aminote.auth.models
import aminote.care_team.models
import aminote.diagnoses.models
import aminote.drugs.models
import aminote.health_records.models
import aminote.importing.models
import aminote.installation
import aminote.places.models
import aminote.products.models
import aminote.profiles.models
import aminote.rate_limits
import aminote.recipes.models
import aminote.research.models
import aminote.sync.models
import aminote.word_search.models
from aminote.database import Base

metadata = Base.metadata
