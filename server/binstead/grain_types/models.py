from decimal import Decimal

from sqlalchemy import Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from binstead.farms.models import FarmResourceRecord


class GrainTypeRecord(FarmResourceRecord):
    """Each farm has its own rows for the built-in grains, so it can change their values."""

    __tablename__ = "grain_types"
    __table_args__ = (UniqueConstraint("farm_id", "normalized_name"),)

    name: Mapped[str]
    # Computed in Python, because PostgreSQL's lower() depends on the database's locale.
    normalized_name: Mapped[str]
    default_test_weight: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    dry_limit_pct: Mapped[Decimal | None] = mapped_column(Numeric(6, 4))
    is_built_in: Mapped[bool]
