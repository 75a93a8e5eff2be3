"""Everything that the app caches of one farm, as of one revision."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import bindparam, literal_column, select
from sqlalchemy.engine.interfaces import IsolationLevel

from binstead.bins.models import BinRecord
from binstead.bins.schemas import Bin
from binstead.bins.service import SELECT_BINS
from binstead.database import db
from binstead.farms.schemas import Farm, FarmSummary, Permissions
from binstead.grain_types.schemas import GrainType
from binstead.grain_types.service import SELECT_FARM_GRAIN_TYPES
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.queries import SELECT_ENTRIES
from binstead.ledger.schemas import LedgerEntry
from binstead.members.schemas import Member
from binstead.members.service import SELECT_FARM_MEMBERS
from binstead.schemas import ResponseModel
from binstead.statements import fetch_dicts
from binstead.yards.models import LayoutElementRecord, YardRecord
from binstead.yards.schemas import LayoutElement, Yard

RECENT_ENTRY_COUNT = 100


class Snapshot(ResponseModel):
    revision: int
    farm: Farm
    permissions: Permissions
    yards: list[Yard]
    layout_elements: list[LayoutElement]
    bins: list[Bin]
    grain_types: list[GrainType]
    members: list[Member]
    recent_entries: list[LedgerEntry]


QUERIES_BY_FIELD = {
    "yards": select(YardRecord)
    .where(YardRecord.farm_id == bindparam("farm_id"), ~YardRecord.is_deleted)
    .order_by(YardRecord.sort_order),
    "layout_elements": select(LayoutElementRecord)
    .where(LayoutElementRecord.farm_id == bindparam("farm_id"), ~LayoutElementRecord.is_deleted)
    .order_by(LayoutElementRecord.created_at),
    "bins": SELECT_BINS.where(
        BinRecord.farm_id == bindparam("farm_id"), ~BinRecord.is_deleted
    ).order_by(BinRecord.created_at),
    "grain_types": SELECT_FARM_GRAIN_TYPES,
    "members": SELECT_FARM_MEMBERS,
    "recent_entries": SELECT_ENTRIES.where(LedgerEntryRecord.farm_id == bindparam("farm_id"))
    .order_by(LedgerEntryRecord.sequence_number.desc())
    # With a bound LIMIT, PostgreSQL plans this statement again for every request.
    .limit(literal_column(str(RECENT_ENTRY_COUNT))),
}


@contextmanager
def begin_read(isolation_level: IsolationLevel) -> Iterator[None]:
    db.session.connection(execution_options={"isolation_level": isolation_level})
    yield
    # The default ROLLBACK would make psycopg discard the connection's prepared statements.
    db.session.commit()


def load_snapshot(farm: FarmSummary) -> Snapshot:
    """Read the snapshot in the REPEATABLE READ transaction that read `farm`."""
    lists = {name: fetch_dicts(query, farm_id=farm.id) for name, query in QUERIES_BY_FIELD.items()}
    return Snapshot.model_validate(
        {"revision": farm.revision, "farm": farm, "permissions": farm.permissions, **lists}
    )


def calculate_etag(farm: FarmSummary) -> str:
    """Cover the permissions too, because a subscription lapses without a new revision."""
    return hashlib.blake2b(farm.model_dump_json().encode(), digest_size=16).hexdigest()
