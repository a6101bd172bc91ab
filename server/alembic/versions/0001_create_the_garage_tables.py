"""Create the garage tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cities",
        sa.Column("code", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("state", sa.String(length=2), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("is_capital", sa.Boolean(), nullable=False),
        sa.Column("search_key", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_cities")),
    )
    op.create_table(
        "fipe_catalogue_lists",
        sa.Column("path", sa.String(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_fipe_catalogue_lists")),
    )
    op.create_table(
        "fipe_vehicles",
        sa.Column("fipe_code", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("year_id", sa.String(), nullable=False),
        sa.Column("catalogue_path", sa.String(), nullable=False),
        sa.Column("brand", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("refreshed_month", sa.String(), nullable=True),
        sa.Column("refresh_attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("fipe_code", "year", name=op.f("pk_fipe_vehicles")),
    )
    op.create_index(
        op.f("ix_fipe_vehicles_catalogue_path"), "fipe_vehicles", ["catalogue_path"], unique=False
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "fipe_quotes",
        sa.Column("fipe_code", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("reference_month", sa.String(length=7), nullable=False),
        sa.Column("value_brl", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("value_brl > 0", name=op.f("ck_fipe_quotes_value_positive")),
        sa.ForeignKeyConstraint(
            ["fipe_code", "year"],
            ["fipe_vehicles.fipe_code", "fipe_vehicles.year"],
            name=op.f("fk_fipe_quotes_fipe_code"),
        ),
        sa.PrimaryKeyConstraint(
            "fipe_code", "year", "reference_month", name=op.f("pk_fipe_quotes")
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("city_code", sa.Integer(), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(["city_code"], ["cities.code"], name=op.f("fk_users_city_code")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "bikes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("fipe_code", sa.String(), nullable=True),
        sa.Column("brand", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("plate", sa.String(), nullable=True),
        sa.Column("mercosul_plate", sa.String(), nullable=True),
        sa.Column("colour", sa.String(length=32), nullable=True),
        sa.Column("body_style", sa.String(length=32), nullable=False),
        sa.Column("purchase_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("purchase_date", sa.Date(), nullable=True),
        sa.Column("interval_overrides", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("current_km", sa.Integer(), nullable=False),
        sa.Column("current_km_date", sa.Date(), nullable=False),
        sa.Column("service_baselines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["fipe_code", "year"],
            ["fipe_vehicles.fipe_code", "fipe_vehicles.year"],
            name=op.f("fk_bikes_fipe_code"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_bikes_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bikes")),
        sa.UniqueConstraint(
            "owner_id", "mercosul_plate", name=op.f("uq_bikes_owner_id_mercosul_plate")
        ),
    )
    op.create_index(op.f("ix_bikes_fipe_code_year"), "bikes", ["fipe_code", "year"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(role IS NULL) = (parent_id IS NULL)", name=op.f("ck_media_parent_role")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_media_storage_key")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(op.f("ix_media_parent_id"), "media", ["parent_id"], unique=False)
    op.create_table(
        "maintenance_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bike_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("additional_types", postgresql.ARRAY(sa.String(length=32)), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("km", sa.Integer(), nullable=False),
        sa.Column("cost_brl", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("workshop_name", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cost_brl >= 0", name=op.f("ck_maintenance_entries_cost_not_negative")),
        sa.CheckConstraint("km BETWEEN 0 AND 999999", name=op.f("ck_maintenance_entries_km_range")),
        sa.ForeignKeyConstraint(
            ["bike_id"],
            ["bikes.id"],
            name=op.f("fk_maintenance_entries_bike_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_entries")),
    )
    op.create_index(
        op.f("ix_maintenance_entries_bike_id_date_km_created_at_id"),
        "maintenance_entries",
        ["bike_id", "date", "km", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "odometer_readings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bike_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("km", sa.Integer(), nullable=False),
        sa.CheckConstraint("km BETWEEN 0 AND 999999", name=op.f("ck_odometer_readings_km_range")),
        sa.ForeignKeyConstraint(
            ["bike_id"], ["bikes.id"], name=op.f("fk_odometer_readings_bike_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_odometer_readings")),
    )
    op.create_index(
        op.f("ix_odometer_readings_bike_id_date_km_created_at_id"),
        "odometer_readings",
        ["bike_id", "date", "km", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_odometer_readings_bike_id_date_km_created_at_id"), table_name="odometer_readings"
    )
    op.drop_table("odometer_readings")
    op.drop_index(
        op.f("ix_maintenance_entries_bike_id_date_km_created_at_id"),
        table_name="maintenance_entries",
    )
    op.drop_table("maintenance_entries")
    op.drop_index(op.f("ix_media_parent_id"), table_name="media")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_bikes_fipe_code_year"), table_name="bikes")
    op.drop_table("bikes")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("fipe_quotes")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_fipe_vehicles_catalogue_path"), table_name="fipe_vehicles")
    op.drop_table("fipe_vehicles")
    op.drop_table("fipe_catalogue_lists")
    op.drop_table("cities")
