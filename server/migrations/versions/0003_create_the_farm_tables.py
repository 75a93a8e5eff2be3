"""Create the farm tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "farms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_farms_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_farms")),
    )
    op.create_index(op.f("ix_farms_owner_id"), "farms", ["owner_id"], unique=False)
    op.create_table(
        "grain_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("default_test_weight", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("dry_limit_pct", sa.Numeric(precision=6, scale=4), nullable=True),
        sa.Column("is_built_in", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["farm_id"], ["farms.id"], name=op.f("fk_grain_types_farm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_grain_types")),
        sa.UniqueConstraint(
            "farm_id", "normalized_name", name=op.f("uq_grain_types_farm_id_normalized_name")
        ),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("response_status", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=True),
        sa.Column("response_revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["farm_id"], ["farms.id"], name=op.f("fk_idempotency_keys_farm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(
        op.f("ix_idempotency_keys_farm_id"), "idempotency_keys", ["farm_id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column(
            "joined_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["farm_id"], ["farms.id"], name=op.f("fk_memberships_farm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("farm_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "yards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("canvas_width", sa.Double(), nullable=False),
        sa.Column("canvas_height", sa.Double(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["farm_id"], ["farms.id"], name=op.f("fk_yards_farm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_yards")),
    )
    op.create_index(op.f("ix_yards_farm_id"), "yards", ["farm_id"], unique=False)
    op.create_table(
        "bins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("yard_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("shape", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("diameter", sa.Numeric(precision=7, scale=4), nullable=True),
        sa.Column("length", sa.Numeric(precision=7, scale=4), nullable=True),
        sa.Column("width", sa.Numeric(precision=7, scale=4), nullable=True),
        sa.Column("eave_height", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("cone_height", sa.Numeric(precision=7, scale=4), nullable=True),
        sa.Column("rated_capacity_bu", sa.Integer(), nullable=True),
        sa.Column("capacity_bu", sa.Integer(), nullable=False),
        sa.Column("test_weight_lb_per_bu", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("current_bu", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column("grain_type", sa.Text(), nullable=True),
        sa.Column("moisture_pct", sa.Numeric(precision=6, scale=4), nullable=True),
        sa.Column("last_ledger_index", sa.Integer(), nullable=False),
        sa.Column("last_set_stock_index", sa.Integer(), nullable=False),
        sa.Column("last_set_stock_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "current_bu BETWEEN 0 AND capacity_bu", name=op.f("ck_bins_stock_within_capacity")
        ),
        sa.ForeignKeyConstraint(
            ["farm_id"], ["farms.id"], name=op.f("fk_bins_farm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"], ["users.id"], name=op.f("fk_bins_updated_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["yard_id"], ["yards.id"], name=op.f("fk_bins_yard_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bins")),
    )
    op.create_index(op.f("ix_bins_farm_id"), "bins", ["farm_id"], unique=False)
    op.create_index(op.f("ix_bins_updated_by"), "bins", ["updated_by"], unique=False)
    op.create_index(op.f("ix_bins_yard_id"), "bins", ["yard_id"], unique=False)
    op.create_table(
        "layout_elements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("yard_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("rotation", sa.Double(), nullable=False),
        sa.Column("width", sa.Double(), nullable=False),
        sa.Column("height", sa.Double(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("bin_id", sa.Uuid(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["bin_id"], ["bins.id"], name=op.f("fk_layout_elements_bin_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["farm_id"], ["farms.id"], name=op.f("fk_layout_elements_farm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["yard_id"], ["yards.id"], name=op.f("fk_layout_elements_yard_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_layout_elements")),
        sa.UniqueConstraint("bin_id", name=op.f("uq_layout_elements_bin_id")),
    )
    op.create_index(
        op.f("ix_layout_elements_farm_id"), "layout_elements", ["farm_id"], unique=False
    )
    op.create_index(
        op.f("ix_layout_elements_yard_id"), "layout_elements", ["yard_id"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("bin_id", sa.Uuid(), nullable=False),
        sa.Column("ledger_index", sa.Integer(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("logged_by", sa.Uuid(), nullable=True),
        sa.Column("bushels", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column("grain_type", sa.Text(), nullable=True),
        sa.Column("moisture_pct", sa.Numeric(precision=6, scale=4), nullable=True),
        sa.Column("resulting_bu", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column("resulting_grain_type", sa.Text(), nullable=True),
        sa.Column("resulting_moisture_pct", sa.Numeric(precision=6, scale=4), nullable=True),
        sa.Column("gross_lb", sa.Numeric(precision=12, scale=1), nullable=True),
        sa.Column("tare_lb", sa.Numeric(precision=12, scale=1), nullable=True),
        sa.Column("net_lb", sa.Numeric(precision=12, scale=1), nullable=True),
        sa.Column("gross_kg", sa.Numeric(precision=12, scale=1), nullable=True),
        sa.Column("tare_kg", sa.Numeric(precision=12, scale=1), nullable=True),
        sa.Column("net_kg", sa.Numeric(precision=12, scale=1), nullable=True),
        sa.Column("test_weight_lb_per_bu", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("ticket_no", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("counterparty", sa.Text(), nullable=True),
        sa.Column("is_included_in_adjustment", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("replaced_by_id", sa.Uuid(), nullable=True),
        sa.Column("transfer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["bin_id"], ["bins.id"], name=op.f("fk_ledger_entries_bin_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["farm_id"], ["farms.id"], name=op.f("fk_ledger_entries_farm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["logged_by"],
            ["users.id"],
            name=op.f("fk_ledger_entries_logged_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_bin_id_ledger_index_sequence_number"),
        "ledger_entries",
        ["bin_id", "ledger_index", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_bin_id_occurred_at_id"),
        "ledger_entries",
        ["bin_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_farm_id_occurred_at_id"),
        "ledger_entries",
        ["farm_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_farm_id_sequence_number"),
        "ledger_entries",
        ["farm_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_logged_by"), "ledger_entries", ["logged_by"], unique=False
    )
    op.create_index(
        op.f("ix_ledger_entries_transfer_id"),
        "ledger_entries",
        ["transfer_id"],
        unique=False,
        postgresql_where=sa.text("transfer_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_ledger_entries_transfer_id"),
        table_name="ledger_entries",
        postgresql_where=sa.text("transfer_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_ledger_entries_logged_by"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_farm_id_sequence_number"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_farm_id_occurred_at_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_bin_id_occurred_at_id"), table_name="ledger_entries")
    op.drop_index(
        op.f("ix_ledger_entries_bin_id_ledger_index_sequence_number"), table_name="ledger_entries"
    )
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_layout_elements_yard_id"), table_name="layout_elements")
    op.drop_index(op.f("ix_layout_elements_farm_id"), table_name="layout_elements")
    op.drop_table("layout_elements")
    op.drop_index(op.f("ix_bins_yard_id"), table_name="bins")
    op.drop_index(op.f("ix_bins_updated_by"), table_name="bins")
    op.drop_index(op.f("ix_bins_farm_id"), table_name="bins")
    op.drop_table("bins")
    op.drop_index(op.f("ix_yards_farm_id"), table_name="yards")
    op.drop_table("yards")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_idempotency_keys_farm_id"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_table("grain_types")
    op.drop_index(op.f("ix_farms_owner_id"), table_name="farms")
    op.drop_table("farms")
