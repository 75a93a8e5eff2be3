"""Add the client time of a setStock."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("bins", sa.Column("last_set_stock_client_time", sa.DateTime(timezone=True)))
    op.execute("UPDATE bins SET last_set_stock_client_time = last_set_stock_at")


def downgrade() -> None:
    op.drop_column("bins", "last_set_stock_client_time")
