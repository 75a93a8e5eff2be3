from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text
from sqlalchemy.orm import Mapped, mapped_column

from binstead.bins.geometry import BinShape, LengthUnit
from binstead.farms.models import SoftDeletableRecord
from binstead.ledger.stock import Stock


class BinRecord(SoftDeletableRecord):
    __tablename__ = "bins"
    __table_args__ = (
        Index(None, "farm_id"),
        CheckConstraint("current_bu BETWEEN 0 AND capacity_bu", name="stock_within_capacity"),
    )

    yard_id: Mapped[UUID] = mapped_column(ForeignKey("yards.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    updated_at: Mapped[datetime] = mapped_column(init=False)
    updated_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True, init=False
    )

    # Dimensions are stored as entered, in `unit`.
    shape: Mapped[BinShape] = mapped_column(Text)
    unit: Mapped[LengthUnit] = mapped_column(Text)
    diameter: Mapped[Decimal | None] = mapped_column(Numeric(7, 4))
    length: Mapped[Decimal | None] = mapped_column(Numeric(7, 4))
    width: Mapped[Decimal | None] = mapped_column(Numeric(7, 4))
    eave_height: Mapped[Decimal] = mapped_column(Numeric(7, 4))
    cone_height: Mapped[Decimal | None] = mapped_column(Numeric(7, 4))
    rated_capacity_bu: Mapped[int | None]
    capacity_bu: Mapped[int] = mapped_column(init=False)
    test_weight_lb_per_bu: Mapped[Decimal] = mapped_column(Numeric(5, 2), default=Decimal(60))

    # Only binstead.ledger writes the columns below. They always equal a replay of the ledger.
    current_bu: Mapped[Decimal] = mapped_column(Numeric(12, 1), default=Decimal(0))
    grain_type: Mapped[str | None] = mapped_column(default=None)
    moisture_pct: Mapped[Decimal | None] = mapped_column(Numeric(6, 4), default=None)
    last_ledger_index: Mapped[int] = mapped_column(default=0)
    last_set_stock_index: Mapped[int] = mapped_column(default=0)
    last_set_stock_at: Mapped[datetime | None] = mapped_column(default=None)
    # The same time as the client sent it, before it was clamped to the server's.
    last_set_stock_client_time: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def stock(self) -> Stock:
        return Stock(self.current_bu, self.grain_type, self.moisture_pct)
