"""Sign-in by emailed code. No step depends on whether the email has an account."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from binstead.auth.hashing import compute_keyed_hash
from binstead.auth.models import SignInCodeRecord, UserRecord
from binstead.auth.rate_limits import RateLimit
from binstead.auth.schemas import Session, User
from binstead.auth.tokens import issue_token
from binstead.database import db
from binstead.dependencies import get_mailer, get_settings
from binstead.errors import ApiError
from binstead.mail.mailer import MailMessage

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5


class CodeExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__("codeExpired", "code expired")


def send_code(email: str, client_address: str) -> None:
    _get_address_limit(client_address).record_hit()
    _get_failure_limit(email).raise_if_exhausted()
    _get_code_limit(email).record_hit()

    code = f"{secrets.randbelow(1_000_000):06}"
    get_mailer().send_message(
        MailMessage(
            recipient=email,
            subject=f"{code} is your Binstead sign-in code",
            body=(
                f"Your Binstead sign-in code is {code}\n\n"
                f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
                "If you didn't ask for it, you can ignore this email.\n"
            ),
        )
    )
    # Stored last, so that a resend during a mail outage leaves the delivered code valid.
    _store_code(email, code)


def verify_code(email: str, code: str, client_address: str) -> Session:
    _get_address_limit(client_address).record_hit()
    _consume_code(email, code)
    user = find_or_create_user(email)
    token = issue_token(user.id)
    db.session.commit()
    return Session(token=token, user=User.model_validate(user))


def find_or_create_user(email: str) -> UserRecord:
    user = db.session.scalar(select(UserRecord).filter_by(email=email))
    if user is None:
        user = UserRecord(email=email)
        db.session.add(user)
        db.session.flush()
    return user


def _store_code(email: str, code: str) -> None:
    values = {
        "code_hash": compute_keyed_hash(email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCodeRecord)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCodeRecord.email], set_=values)
    )
    db.session.commit()


def _consume_code(email: str, code: str) -> None:
    # The row lock serializes the attempts for one email, so parallel guesses are all counted.
    stored_code = db.session.get(SignInCodeRecord, email, with_for_update=True)
    failure_limit = _get_failure_limit(email)
    failure_limit.raise_if_exhausted()
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE
    ):
        raise CodeExpiredError
    if not hmac.compare_digest(stored_code.code_hash, compute_keyed_hash(email, code)):
        stored_code.attempt_count += 1
        failure_limit.record_hit()
        raise CodeExpiredError
    db.session.delete(stored_code)


def _get_address_limit(client_address: str) -> RateLimit:
    max_hits = get_settings().sign_in_requests_per_address_limit
    return RateLimit("sign-in requests per address", client_address, max_hits, timedelta(hours=1))


def _get_code_limit(email: str) -> RateLimit:
    max_hits = get_settings().codes_per_email_limit
    return RateLimit("codes per email", email, max_hits, timedelta(minutes=15))


def _get_failure_limit(email: str) -> RateLimit:
    max_hits = get_settings().failures_per_email_limit
    return RateLimit("failed attempts per email", email, max_hits, timedelta(days=1))
