"""Production logging: each line has a request id, and none has a code, token or receipt."""

import logging
import time
import traceback
from types import TracebackType
from urllib.parse import quote
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger(__name__)

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.request_id if has_request_context() else "-"
        # Another handler's formatter may have cached the full traceback.
        record.exc_text = None
        return super().format(record)

    def formatException(self, ei: ExceptionInfo) -> str:
        """Format each exception of the chain as its type and frames, without its message.

        Messages quote data: PostgreSQL's name the failing row, and those of requests the URL.
        """
        sections = []
        error = ei[1]
        while error is not None:
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{frames}")
            error = error.__cause__ or error.__context__
        return "Caused by ".join(sections).rstrip()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter(LOG_FORMAT))
    logging.basicConfig(handlers=[handler])
    logging.getLogger("binstead").setLevel(logging.INFO)


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.started_at = time.perf_counter()


def _log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.started_at) * 1000
    path = quote(request.path)
    logger.info("%s %s %s %.0f ms", request.method, path, response.status_code, duration_ms)
    response.headers["X-Request-Id"] = g.request_id
    return response
