from datetime import UTC, datetime, timedelta

import click
from flask.cli import with_appcontext
from sqlalchemy import ColumnElement, delete

from binstead.auth.models import RateLimitCounterRecord, SessionTokenRecord, SignInCodeRecord
from binstead.auth.tokens import IS_TOKEN_LIVE
from binstead.database import Base, db
from binstead.invitations.models import InvitationRecord
from binstead.statements import execute_statement

# Until then, an old link says that the invitation expired.
INVITATION_RETENTION = timedelta(days=30)


@click.command("prune")
@with_appcontext
def prune_expired_rows() -> None:
    """Delete expired codes, tokens, rate limit counters and invitations. Run it daily."""
    now = datetime.now(UTC)
    expiry_conditions: dict[type[Base], ColumnElement[bool]] = {
        SignInCodeRecord: SignInCodeRecord.expires_at <= now,
        SessionTokenRecord: ~IS_TOKEN_LIVE,
        RateLimitCounterRecord: RateLimitCounterRecord.expires_at <= now,
        InvitationRecord: InvitationRecord.expires_at <= now - INVITATION_RETENTION,
    }
    for record_type, is_expired in expiry_conditions.items():
        row_count = execute_statement(delete(record_type).where(is_expired)).rowcount
        db.session.commit()
        click.echo(f"{record_type.__tablename__}: {row_count} deleted")
