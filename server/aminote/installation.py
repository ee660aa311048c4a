"""The single row that identifies this database."""

from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, select, update
from sqlalchemy.orm import Mapped, Session, mapped_column

from aminote.database import Base


class Installation(Base):
    __tablename__ = "installation"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    epoch: Mapped[UUID]
    """Changes after a restore, which tells phones that the server may have lost their writes."""
    user_id_namespace: Mapped[UUID]


def get_epoch(session: Session) -> UUID:
    return session.scalars(select(Installation.epoch)).one()


def rotate_epoch(session: Session) -> UUID:
    epoch = uuid4()
    session.execute(update(Installation).values(epoch=epoch))
    return epoch
