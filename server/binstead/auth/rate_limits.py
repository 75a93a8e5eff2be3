"""Rate limits, counted in PostgreSQL so that all server instances share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert

from binstead.auth.hashing import compute_keyed_hash
from binstead.auth.models import RateLimitCounterRecord as Counter
from binstead.database import db
from binstead.errors import ApiError


@dataclass(frozen=True)
class RateLimit:
    """Allows `subject` `max_hits` hits in a fixed window that starts at its first hit."""

    name: str
    subject: str
    max_hits: int
    window: timedelta

    def record_hit(self) -> None:
        """Count one hit and commit. Raise rateLimited if the hit exceeds the limit."""
        now = datetime.now(UTC)
        is_window_open = Counter.expires_at > now
        hit_count, expires_at = db.session.execute(
            insert(Counter)
            .values(key_hash=self._hash_key(), hit_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[Counter.key_hash],
                set_={
                    "hit_count": case((is_window_open, Counter.hit_count + 1), else_=1),
                    "expires_at": case(
                        (is_window_open, Counter.expires_at), else_=now + self.window
                    ),
                },
            )
            .returning(Counter.hit_count, Counter.expires_at)
        ).one()
        db.session.commit()
        if hit_count > self.max_hits:
            raise self._create_error(expires_at - now)

    def raise_if_exhausted(self) -> None:
        """Raise rateLimited if no hit remains, without counting one."""
        now = datetime.now(UTC)
        expires_at = db.session.scalar(
            select(Counter.expires_at).where(
                Counter.key_hash == self._hash_key(),
                Counter.hit_count >= self.max_hits,
                Counter.expires_at > now,
            )
        )
        if expires_at is not None:
            raise self._create_error(expires_at - now)

    def _hash_key(self) -> bytes:
        return compute_keyed_hash(self.name, self.subject)

    def _create_error(self, retry_after: timedelta) -> ApiError:
        return ApiError(
            "rateLimited",
            f"limit of {self.max_hits} {self.name} is reached",
            retry_after_seconds=math.ceil(retry_after.total_seconds()),
        )
