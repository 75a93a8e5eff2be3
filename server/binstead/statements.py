"""Runs prebuilt statements in the session's transaction, without the cost of ORM objects."""

from sqlalchemy import CursorResult, Executable

from binstead.database import db


def execute_statement(
    statement: Executable, /, **parameters: object
) -> CursorResult[*tuple[object, ...]]:
    """Execute `statement` with its bound `parameters`, after any pending ORM changes."""
    session = db.session
    session.flush()
    return session.connection().execute(statement, parameters)


def fetch_dicts(statement: Executable, /, **parameters: object) -> list[dict[str, object]]:
    """Return the rows as dicts, which Pydantic validates faster than Row objects."""
    result = execute_statement(statement, **parameters)
    column_names = list(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
