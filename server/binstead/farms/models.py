from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from binstead.database import Base


class FarmRecord(Base):
    __tablename__ = "farms"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Incremented by every change to the farm's snapshot.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    is_deleted: Mapped[bool] = mapped_column(default=False)


class FarmResourceRecord(Base):
    """A row that belongs to one farm and is hard-deleted with it."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    farm_id: Mapped[UUID] = mapped_column(ForeignKey("farms.id", ondelete="CASCADE"), sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(
        # Unlike now(), clock_timestamp() orders the rows of one transaction.
        server_default=func.clock_timestamp(),
        init=False,
    )


class SoftDeletableRecord(FarmResourceRecord):
    """A resource that outlives its deletion, so that a late offline write cannot restore it."""

    __abstract__ = True

    is_deleted: Mapped[bool] = mapped_column(default=False)


class IdempotencyKeyRecord(Base):
    """The response of an accepted farm write.

    Keys do not expire, because a phone can retry after any length of time offline.
    """

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)
    farm_id: Mapped[UUID] = mapped_column(ForeignKey("farms.id", ondelete="CASCADE"), index=True)
    response_status: Mapped[int]
    response_body: Mapped[str | None]
    response_revision: Mapped[int] = mapped_column(BigInteger)
