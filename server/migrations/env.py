"""Runs the migrations on DATABASE_URL, or on the `database_url` attribute of the config."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from binstead.database import Base
from binstead.settings import DatabaseSettings

# The application imports every model, which completes Base.metadata.
import_module("binstead.app")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
