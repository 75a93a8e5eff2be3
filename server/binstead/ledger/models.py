from dataclasses import fields
from datetime import UTC, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Numeric, Text, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from binstead.farms.models import FarmResourceRecord
from binstead.ledger.stock import EntryKind, Stock

EntryStatus = Literal["active", "voided"]


class LedgerEntryRecord(FarmResourceRecord):
    """A truckload or an adjustment."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        # A bin's history and its replay.
        Index(None, "bin_id", "ledger_index", "sequence_number"),
        # The snapshot's recent entries.
        Index(None, "farm_id", "sequence_number"),
        # The log of a farm, and of one bin.
        Index(None, "farm_id", "occurred_at", "id"),
        Index(None, "bin_id", "occurred_at", "id"),
        Index(None, "transfer_id", postgresql_where=text("transfer_id IS NOT NULL")),
    )

    bin_id: Mapped[UUID] = mapped_column(ForeignKey("bins.id", ondelete="CASCADE"))
    # The position in the bin's ledger, from 1. A correction shares its original's.
    ledger_index: Mapped[int] = mapped_column(init=False)
    # Increases with each accepted entry, across all bins.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), init=False)
    kind: Mapped[EntryKind] = mapped_column(Text)
    occurred_at: Mapped[datetime]
    logged_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )

    # What a load moved or an adjustment set. A setMoisture has 0 bushels and no grain.
    bushels: Mapped[Decimal] = mapped_column(Numeric(12, 1))
    grain_type: Mapped[str | None]
    moisture_pct: Mapped[Decimal | None] = mapped_column(Numeric(6, 4))

    # The bin's stock after this entry, which lets a replay start at any entry.
    resulting_bu: Mapped[Decimal] = mapped_column(Numeric(12, 1), default=Decimal(0))
    resulting_grain_type: Mapped[str | None] = mapped_column(default=None)
    resulting_moisture_pct: Mapped[Decimal | None] = mapped_column(Numeric(6, 4), default=None)

    # The remaining columns apply to loads only. Weights are stored as entered.
    gross_lb: Mapped[Decimal | None] = mapped_column(Numeric(12, 1), default=None)
    tare_lb: Mapped[Decimal | None] = mapped_column(Numeric(12, 1), default=None)
    net_lb: Mapped[Decimal | None] = mapped_column(Numeric(12, 1), default=None)
    gross_kg: Mapped[Decimal | None] = mapped_column(Numeric(12, 1), default=None)
    tare_kg: Mapped[Decimal | None] = mapped_column(Numeric(12, 1), default=None)
    net_kg: Mapped[Decimal | None] = mapped_column(Numeric(12, 1), default=None)
    test_weight_lb_per_bu: Mapped[Decimal | None] = mapped_column(Numeric(5, 2), default=None)
    ticket_no: Mapped[str | None] = mapped_column(default=None)
    note: Mapped[str] = mapped_column(default="")
    counterparty: Mapped[str | None] = mapped_column(default=None)
    is_included_in_adjustment: Mapped[bool] = mapped_column(default=False)
    status: Mapped[EntryStatus] = mapped_column(Text, default="active")
    void_reason: Mapped[str | None] = mapped_column(default=None)
    replaced_by_id: Mapped[UUID | None] = mapped_column(default=None)
    transfer_id: Mapped[UUID | None] = mapped_column(default=None)

    @validates("occurred_at")
    def clamp_to_now(self, _key: str, occurred_at: datetime) -> datetime:
        """A phone's clock can run ahead of the server's."""
        return min(occurred_at, datetime.now(UTC))

    def get_column_values(self) -> dict[str, object]:
        return {field.name: getattr(self, field.name) for field in fields(self)}

    @property
    def values(self) -> Stock:
        return Stock(self.bushels, self.grain_type, self.moisture_pct)

    @property
    def resulting_stock(self) -> Stock:
        return Stock(self.resulting_bu, self.resulting_grain_type, self.resulting_moisture_pct)

    @resulting_stock.setter
    def resulting_stock(self, stock: Stock) -> None:
        self.resulting_bu = stock.bushels
        self.resulting_grain_type = stock.grain_type
        self.resulting_moisture_pct = stock.moisture_pct
