"""The database extension and the base class of the ORM models."""

from datetime import datetime
from typing import dataclass_transform

from flask_sqlalchemy_lite import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, MappedAsDataclass, mapped_column, registry, relationship

CONNECT_TIMEOUT_SECONDS = 5

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


# Type checkers do not pass kw_only on to subclasses unless the decorator says so.
@dataclass_transform(kw_only_default=True, field_specifiers=(mapped_column, relationship))
class Base(MappedAsDataclass, DeclarativeBase, kw_only=True):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


# There is no pool_pre_ping, which costs every request a round trip. After a database restart, one
# request per process gets a retryable 503 and SQLAlchemy replaces that process's connections.
db = SQLAlchemy(
    engine_options={
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        "hide_parameters": True,
    },
    session_options={"expire_on_commit": False},
)
