from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from binstead.database import Base
from binstead.subscriptions.verifier import Platform, PurchaseKey, StoreEnvironment


class SubscriptionRecord(Base):
    """One store subscription, bound to one user, as the store last reported it."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("platform", "environment", "store_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    # The cascade frees a deleted account's purchase, so that a new account can restore it.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    platform: Mapped[Platform] = mapped_column(Text)
    environment: Mapped[StoreEnvironment] = mapped_column(Text)
    store_id: Mapped[str] = mapped_column(repr=False)
    state: Mapped[str | None] = mapped_column(default=None)
    # When the entitlement ends or ended. None when the subscription never granted one.
    entitled_until: Mapped[datetime | None] = mapped_column(default=None)
    is_auto_renewing: Mapped[bool] = mapped_column(default=False)
    is_superseded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    # When the store request that returned this state was sent.
    checked_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(default=None, index=True)

    @property
    def key(self) -> PurchaseKey:
        return PurchaseKey(self.platform, self.environment, self.store_id)
