from sqlalchemy.orm import Mapped, mapped_column

from aminote.database import Base


class DatasetVersion(Base):
    """Records where a dataset's rows came from."""

    __tablename__ = "dataset_versions"

    name: Mapped[str] = mapped_column(primary_key=True)
    bundle_checksum: Mapped[str | None]
    """SHA-256 of the bundled files that were loaded, or null after an operator's import."""
