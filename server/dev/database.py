"""Creates and migrates the DATABASE_URL database: `python -m dev.database [--reset]`."""

import argparse
import os
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from binstead.database import CONNECT_TIMEOUT_SECONDS

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///binstead_dev"


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is missing, and migrate it. Exit if PostgreSQL is unreachable."""
    try:
        _create_database(database_url, reset=reset)
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at {make_url(database_url)}. Is it running? ({cause})")
    config = Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})
    command.upgrade(config, "head")


def _create_database(database_url: str, *, reset: bool) -> None:
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    select_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
    with engine.connect() as connection:
        if reset:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        if not connection.scalar(select_database, {"name": url.database}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    prepare_database(get_database_url(), reset=parser.parse_args().reset)
