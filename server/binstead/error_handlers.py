"""Turns every failure into the one error shape."""

import logging
from typing import NoReturn

from flask import Flask, Response, request
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from binstead.error_reasons import ErrorReason
from binstead.errors import ApiError
from binstead.mail.mailer import MailUnavailableError

logger = logging.getLogger(__name__)

REASON_BY_HTTP_STATUS: dict[int | None, ErrorReason] = {
    404: "notFound",
    405: "methodNotAllowed",
    413: "requestTooLarge",
    500: "internalError",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _make_error_response)
    # Flask logs an unhandled exception and then passes it here as a 500.
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)
    app.register_error_handler(MailUnavailableError, _handle_mail_outage)


def _make_error_response(error: ApiError) -> Response:
    body = error.body.model_dump_json(exclude_none=True)
    response = Response(body, error.status, mimetype="application/json")
    if error.body.reason == "unauthenticated":
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.body.retry_after_seconds is not None:
        response.headers["Retry-After"] = error.body.retry_after_seconds
    return response


def raise_request_error(error: ValidationError) -> NoReturn:
    """Report the first validation error of a request's path, query string or body."""
    first_error = error.errors()[0]
    expects_body = request.method in {"POST", "PUT", "PATCH"}
    if expects_body and not isinstance(request.get_json(silent=True), dict):
        raise ApiError("malformedRequest", "body must be a JSON object sent as application/json")
    if not first_error["loc"]:
        raise ApiError("invalidField", first_error["msg"])
    field = str(first_error["loc"][-1])
    raise ApiError("invalidField", f"{field}: {first_error['msg']}", field=field)


def _handle_http_error(error: HTTPException) -> Response:
    reason = REASON_BY_HTTP_STATUS.get(error.code, "malformedRequest")
    response = _make_error_response(ApiError(reason, error.description or error.name))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def _handle_database_outage(error: OperationalError | PoolTimeoutError) -> Response:
    # Later lines can hold PostgreSQL's DETAIL, which quotes row values.
    logger.error("database is unavailable: %s", str(error).splitlines()[0])
    return _make_error_response(ApiError("databaseUnavailable", "database is unavailable; retry"))


def _handle_mail_outage(error: MailUnavailableError) -> Response:
    logger.error("mail delivery failed: %s", error)
    return _make_error_response(ApiError("mailUnavailable", "email was not sent; retry"))
