from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from binstead.farms.models import SoftDeletableRecord

ElementKind = Literal["roundBin", "hopperBin", "flatStorage", "dryer", "shed", "road", "label"]


class YardRecord(SoftDeletableRecord):
    __tablename__ = "yards"
    __table_args__ = (Index(None, "farm_id"),)

    name: Mapped[str]
    sort_order: Mapped[int]
    canvas_width: Mapped[float]
    canvas_height: Mapped[float]


class LayoutElementRecord(SoftDeletableRecord):
    """`x` and `y` are the element's centre. Lengths are in metres and `rotation` in degrees."""

    __tablename__ = "layout_elements"
    __table_args__ = (Index(None, "farm_id"),)

    yard_id: Mapped[UUID] = mapped_column(ForeignKey("yards.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ElementKind] = mapped_column(Text)
    x: Mapped[float]
    y: Mapped[float]
    rotation: Mapped[float]
    width: Mapped[float]
    height: Mapped[float]
    text: Mapped[str | None]
    bin_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bins.id", ondelete="CASCADE"), unique=True, default=None
    )
