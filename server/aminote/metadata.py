"""Imports every module that declares a table, so that Alembic sees the whole schema."""

import aminote.auth.models
import aminote.care_team.models
import aminote.health_records.models
import aminote.installation
import aminote.profiles.models
import aminote.rate_limits
import aminote.sync.models  # noqa: F401
from aminote.database import Base

metadata = Base.metadata
