from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from binstead.database import Base


class UserRecord(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None] = mapped_column(default=None)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), init=False)
    # Identifies the user to the app stores, which must not learn the id or the email.
    billing_account_id: Mapped[UUID] = mapped_column(unique=True, default_factory=uuid4)
    subscription_expires_at: Mapped[datetime | None] = mapped_column(default=None)


class SessionTokenRecord(Base):
    __tablename__ = "session_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now(), init=False)


class SignInCodeRecord(Base):
    """The one live code of an email. A new request replaces it."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounterRecord(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash of the limit's name and subject, so the table holds no email or IP address.
    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]
