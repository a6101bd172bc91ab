"""Add the tables of accounts, workshops, rewards, community, costs and reminders"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "verification_codes",
        sa.Column("recipient_digest", sa.String(), nullable=False),
        sa.Column("code_digest", sa.String(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("recipient_digest", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.String(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_operator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_operator_id"), "audit_entries", ["operator_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False
    )
    op.create_table(
        "checkins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("city_name", sa.String(), nullable=True),
        sa.Column("is_city", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_checkins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkins")),
    )
    op.create_index(
        op.f("ix_checkins_user_id_at_id"), "checkins", ["user_id", "at", "id"], unique=False
    )
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("name_key", sa.String(), nullable=False),
        sa.Column("search_key", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("city_code", sa.Integer(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("rejection_reason", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["users.id"], name=op.f("fk_clubs_admin_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["city_code"], ["cities.code"], name=op.f("fk_clubs_city_code")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
    )
    op.create_index(op.f("ix_clubs_admin_id"), "clubs", ["admin_id"], unique=False)
    op.create_index(
        op.f("ix_clubs_search_key"),
        "clubs",
        ["search_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_clubs_status_created_at_id"), "clubs", ["status", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_clubs_status_name_key_id"), "clubs", ["status", "name_key", "id"], unique=False
    )
    op.create_index(
        "uq_clubs_admin_id_requested",
        "clubs",
        ["admin_id"],
        unique=True,
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(
        "uq_clubs_city_code_name_key",
        "clubs",
        ["city_code", "name_key"],
        unique=True,
        postgresql_where=sa.text("status IN ('requested', 'approved')"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("screen", sa.String(), nullable=False),
        sa.Column("screen_params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("status_reason", sa.String(), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("cnpj", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("city_code", sa.Integer(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("search_key", sa.String(), nullable=False),
        sa.Column("bay_count", sa.Integer(), nullable=True),
        sa.Column("benefit_text", sa.String(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("weekly_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("closures", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("bay_count >= 1", name=op.f("ck_partners_bay_count_positive")),
        sa.ForeignKeyConstraint(["city_code"], ["cities.code"], name=op.f("fk_partners_city_code")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_partners_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
    )
    op.create_index(op.f("ix_partners_cnpj"), "partners", ["cnpj"], unique=False)
    op.create_index(op.f("ix_partners_owner_id"), "partners", ["owner_id"], unique=False)
    op.create_index(
        "ix_partners_position",
        "partners",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        op.f("ix_partners_status_status_changed_at_id"),
        "partners",
        ["status", "status_changed_at", "id"],
        unique=False,
    )
    op.create_table(
        "passports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance", sa.Integer(), nullable=False),
        sa.Column("lifetime_points", sa.Integer(), nullable=False),
        sa.Column("activity_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("badge_club_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "balance BETWEEN 0 AND lifetime_points", name=op.f("ck_passports_balance_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_passports")),
    )
    op.create_table(
        "point_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(length=32), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_point_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_events")),
        sa.UniqueConstraint("reason", "source_id", name=op.f("uq_point_events_reason_source_id")),
    )
    op.create_index(
        op.f("ix_point_events_user_id_created_at_id"),
        "point_events",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "qr_seeds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("seed", sa.String(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_qr_seeds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_qr_seeds")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.String(length=32), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("content_text", sa.String(), nullable=False),
        sa.Column("reason", sa.String(length=32), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_reports_target_id_reporter_id_open",
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.String(), nullable=False),
        sa.Column("store_reference", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("subscribed_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("auto_renew", sa.Boolean(), nullable=False),
        sa.Column("refresh_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "store_reference", name=op.f("uq_subscriptions_store_store_reference")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_refresh_due_at"), "subscriptions", ["refresh_due_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("origin", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dest", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("chosen_route", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("avoids_tolls", sa.Boolean(), nullable=False),
        sa.Column("avoids_highways", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        op.f("ix_trips_user_id_created_at_id"),
        "trips",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "unlocked_achievements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_unlocked_achievements_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unlocked_achievements")),
        sa.UniqueConstraint("user_id", "key", name=op.f("uq_unlocked_achievements_user_id_key")),
    )
    op.create_table(
        "user_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_user_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_user_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)
    op.create_table(
        "benefit_uses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("code_key", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("benefit_text", sa.String(), nullable=False),
        sa.Column("discount_brl", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.CheckConstraint("discount_brl >= 0", name=op.f("ck_benefit_uses_discount_not_negative")),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_benefit_uses_partner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["users.id"], name=op.f("fk_benefit_uses_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_benefit_uses")),
        sa.UniqueConstraint(
            "partner_id", "date", "rider_id", name=op.f("uq_benefit_uses_partner_id_date_rider_id")
        ),
        sa.UniqueConstraint("rider_id", "code_key", name=op.f("uq_benefit_uses_rider_id_code_key")),
    )
    op.create_index(
        op.f("ix_benefit_uses_rider_id_created_at_id"),
        "benefit_uses",
        ["rider_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "club_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_members_club_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_club_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_members")),
        sa.UniqueConstraint("user_id", "club_id", name=op.f("uq_club_members_user_id_club_id")),
    )
    op.create_index(
        op.f("ix_club_members_club_id_status_joined_at_id"),
        "club_members",
        ["club_id", "status", "joined_at", "id"],
        unique=False,
    )
    op.create_table(
        "due_dates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("bike_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'cnh') = (bike_id IS NULL)", name=op.f("ck_due_dates_bike_matches_kind")
        ),
        sa.ForeignKeyConstraint(
            ["bike_id"], ["bikes.id"], name=op.f("fk_due_dates_bike_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_due_dates_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_due_dates")),
        sa.UniqueConstraint("bike_id", "kind", name=op.f("uq_due_dates_bike_id_kind")),
    )
    op.create_index(op.f("ix_due_dates_user_id"), "due_dates", ["user_id"], unique=False)
    op.create_index(
        "uq_due_dates_user_id_cnh",
        "due_dates",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("bike_id IS NULL"),
    )
    op.create_table(
        "fuel_fills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bike_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("km", sa.Integer(), nullable=False),
        sa.Column("litres", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("total_brl", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("fuel_type", sa.String(length=32), nullable=False),
        sa.Column("is_full_tank", sa.Boolean(), nullable=False),
        sa.Column("follows_missed_fill", sa.Boolean(), nullable=False),
        sa.Column("interval_km", sa.Integer(), nullable=True),
        sa.Column("interval_litres", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("interval_cost_brl", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.CheckConstraint("km BETWEEN 0 AND 999999", name=op.f("ck_fuel_fills_km_range")),
        sa.CheckConstraint("litres > 0", name=op.f("ck_fuel_fills_litres_positive")),
        sa.CheckConstraint("total_brl >= 0", name=op.f("ck_fuel_fills_total_not_negative")),
        sa.ForeignKeyConstraint(
            ["bike_id"], ["bikes.id"], name=op.f("fk_fuel_fills_bike_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fuel_fills")),
    )
    op.create_index(
        op.f("ix_fuel_fills_bike_id_date_km_created_at_id"),
        "fuel_fills",
        ["bike_id", "date", "km", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "partner_staff",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_partner_staff_partner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_partner_staff_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_partner_staff")),
    )
    op.create_index(
        op.f("ix_partner_staff_partner_id"), "partner_staff", ["partner_id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_posts_club_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_posts_club_id_created_at_id"),
        "posts",
        ["club_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "rewards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("minimum_level", sa.Integer(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.CheckConstraint("cost >= 1", name=op.f("ck_rewards_cost_positive")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_rewards_stock_not_negative")),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_rewards_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rewards")),
    )
    op.create_index(
        op.f("ix_rewards_is_retired_cost_id"), "rewards", ["is_retired", "cost", "id"], unique=False
    )
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("meeting_point", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("trip", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_rides_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_rides_club_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
    )
    op.create_index(op.f("ix_rides_author_id"), "rides", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_rides_club_id_starts_at"), "rides", ["club_id", "starts_at"], unique=False
    )
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("search_key", sa.String(), nullable=False),
        sa.Column("price_brl", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("maintenance_types", postgresql.ARRAY(sa.String(length=32)), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("capacity >= 1", name=op.f("ck_services_capacity_positive")),
        sa.CheckConstraint("duration_min >= 1", name=op.f("ck_services_duration_positive")),
        sa.CheckConstraint("price_brl >= 0", name=op.f("ck_services_price_not_negative")),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_services_partner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(op.f("ix_services_partner_id"), "services", ["partner_id"], unique=False)
    op.create_table(
        "upgrade_results",
        sa.Column("bike_id", sa.Uuid(), nullable=False),
        sa.Column("budget_band", sa.String(length=32), nullable=False),
        sa.Column("riding_style", sa.String(length=32), nullable=False),
        sa.Column("suggestions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["bike_id"], ["bikes.id"], name=op.f("fk_upgrade_results_bike_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("bike_id", name=op.f("pk_upgrade_results")),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=True),
        sa.Column("bike_id", sa.Uuid(), nullable=True),
        sa.Column("service_id", sa.Uuid(), nullable=True),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("service_name", sa.String(), nullable=False),
        sa.Column("price_brl", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("maintenance_types", postgresql.ARRAY(sa.String(length=32)), nullable=False),
        sa.Column("slot_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("slot_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("status_history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cancel_cause", sa.String(length=32), nullable=True),
        sa.Column("cancel_reason", sa.String(), nullable=False),
        sa.Column("final_price_brl", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("final_km", sa.Integer(), nullable=True),
        sa.CheckConstraint("slot_start < slot_end", name=op.f("ck_bookings_slot_order")),
        sa.ForeignKeyConstraint(
            ["bike_id"], ["bikes.id"], name=op.f("fk_bookings_bike_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_bookings_partner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["users.id"], name=op.f("fk_bookings_rider_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["service_id"],
            ["services.id"],
            name=op.f("fk_bookings_service_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("partner_id", "code", name=op.f("uq_bookings_partner_id_code")),
    )
    op.create_index(op.f("ix_bookings_bike_id"), "bookings", ["bike_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_partner_id_date"), "bookings", ["partner_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_partner_id_status_slot_end"),
        "bookings",
        ["partner_id", "status", "slot_end"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_rider_id_date_created_at_id"),
        "bookings",
        ["rider_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_service_id"), "bookings", ["service_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_slot_start"),
        "bookings",
        ["slot_start"],
        unique=False,
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_table(
        "post_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_post_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_comments")),
    )
    op.create_index(
        op.f("ix_post_comments_author_id"), "post_comments", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_post_comments_post_id_created_at_id"),
        "post_comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "post_likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_post_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_likes")),
    )
    op.create_index(op.f("ix_post_likes_user_id"), "post_likes", ["user_id"], unique=False)
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reward_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_at_partner_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_redemptions_partner_id")
        ),
        sa.ForeignKeyConstraint(
            ["reward_id"], ["rewards.id"], name=op.f("fk_redemptions_reward_id")
        ),
        sa.ForeignKeyConstraint(
            ["used_at_partner_id"], ["partners.id"], name=op.f("fk_redemptions_used_at_partner_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
        sa.UniqueConstraint("code", name=op.f("uq_redemptions_code")),
    )
    op.create_index(
        op.f("ix_redemptions_user_id_created_at_id"),
        "redemptions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "ride_attendances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["club_members.id"],
            name=op.f("fk_ride_attendances_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_ride_attendances_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_attendances")),
        sa.UniqueConstraint(
            "member_id", "ride_id", name=op.f("uq_ride_attendances_member_id_ride_id")
        ),
    )
    op.create_index(
        op.f("ix_ride_attendances_ride_id_created_at_id"),
        "ride_attendances",
        ["ride_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "time_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_time_blocks_time_order")),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_time_blocks_partner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["service_id"],
            ["services.id"],
            name=op.f("fk_time_blocks_service_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_blocks")),
    )
    op.create_index(
        op.f("ix_time_blocks_partner_id_ends_at"),
        "time_blocks",
        ["partner_id", "ends_at"],
        unique=False,
    )
    op.create_index(op.f("ix_time_blocks_service_id"), "time_blocks", ["service_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_range")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reviews_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reviews_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_reviews_partner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_reviews_booking_id")),
    )
    op.create_index(op.f("ix_reviews_author_id"), "reviews", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_partner_id_created_at_id"),
        "reviews",
        ["partner_id", "created_at", "id"],
        unique=False,
    )
    op.add_column(
        "auth_sessions",
        sa.Column("identity_confirmed_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column("maintenance_entries", sa.Column("booking_id", sa.Uuid(), nullable=True))
    op.add_column(
        "maintenance_entries",
        sa.Column("is_verified", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.create_unique_constraint(
        op.f("uq_maintenance_entries_booking_id"), "maintenance_entries", ["booking_id"]
    )
    op.create_foreign_key(
        op.f("fk_maintenance_entries_booking_id"),
        "maintenance_entries",
        "bookings",
        ["booking_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column(
        "users",
        sa.Column(
            "is_email_verified", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column("users", sa.Column("phone", sa.String(), nullable=True))
    op.add_column(
        "users",
        sa.Column(
            "notifies_bookings", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
    )
    op.add_column(
        "users",
        sa.Column("notifies_clubs", sa.Boolean(), server_default=sa.text("true"), nullable=False),
    )
    op.add_column(
        "users",
        sa.Column(
            "notifies_reminders", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
    )
    op.add_column(
        "users", sa.Column("delete_requested_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("users", sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        op.f("ix_users_delete_requested_at"),
        "users",
        ["delete_requested_at"],
        unique=False,
        postgresql_where=sa.text("delete_requested_at IS NOT NULL"),
    )
    op.create_unique_constraint(op.f("uq_users_phone"), "users", ["phone"])


def downgrade() -> None:
    op.drop_constraint(op.f("uq_users_phone"), "users", type_="unique")
    op.drop_index(
        op.f("ix_users_delete_requested_at"),
        table_name="users",
        postgresql_where=sa.text("delete_requested_at IS NOT NULL"),
    )
    op.drop_column("users", "suspended_at")
    op.drop_column("users", "delete_requested_at")
    op.drop_column("users", "notifies_reminders")
    op.drop_column("users", "notifies_clubs")
    op.drop_column("users", "notifies_bookings")
    op.drop_column("users", "phone")
    op.drop_column("users", "is_email_verified")
    op.drop_constraint(
        op.f("fk_maintenance_entries_booking_id"), "maintenance_entries", type_="foreignkey"
    )
    op.drop_constraint(
        op.f("uq_maintenance_entries_booking_id"), "maintenance_entries", type_="unique"
    )
    op.drop_column("maintenance_entries", "is_verified")
    op.drop_column("maintenance_entries", "booking_id")
    op.drop_column("auth_sessions", "identity_confirmed_at")
    op.drop_index(op.f("ix_reviews_partner_id_created_at_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_author_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_time_blocks_service_id"), table_name="time_blocks")
    op.drop_index(op.f("ix_time_blocks_partner_id_ends_at"), table_name="time_blocks")
    op.drop_table("time_blocks")
    op.drop_index(op.f("ix_ride_attendances_ride_id_created_at_id"), table_name="ride_attendances")
    op.drop_table("ride_attendances")
    op.drop_index(op.f("ix_redemptions_user_id_created_at_id"), table_name="redemptions")
    op.drop_table("redemptions")
    op.drop_index(op.f("ix_post_likes_user_id"), table_name="post_likes")
    op.drop_table("post_likes")
    op.drop_index(op.f("ix_post_comments_post_id_created_at_id"), table_name="post_comments")
    op.drop_index(op.f("ix_post_comments_author_id"), table_name="post_comments")
    op.drop_table("post_comments")
    op.drop_index(
        op.f("ix_bookings_slot_start"),
        table_name="bookings",
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.drop_index(op.f("ix_bookings_service_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_rider_id_date_created_at_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_partner_id_status_slot_end"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_partner_id_date"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_bike_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_table("upgrade_results")
    op.drop_index(op.f("ix_services_partner_id"), table_name="services")
    op.drop_table("services")
    op.drop_index(op.f("ix_rides_club_id_starts_at"), table_name="rides")
    op.drop_index(op.f("ix_rides_author_id"), table_name="rides")
    op.drop_table("rides")
    op.drop_index(op.f("ix_rewards_is_retired_cost_id"), table_name="rewards")
    op.drop_table("rewards")
    op.drop_index(op.f("ix_posts_club_id_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_author_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_partner_staff_partner_id"), table_name="partner_staff")
    op.drop_table("partner_staff")
    op.drop_index(op.f("ix_fuel_fills_bike_id_date_km_created_at_id"), table_name="fuel_fills")
    op.drop_table("fuel_fills")
    op.drop_index(
        "uq_due_dates_user_id_cnh",
        table_name="due_dates",
        postgresql_where=sa.text("bike_id IS NULL"),
    )
    op.drop_index(op.f("ix_due_dates_user_id"), table_name="due_dates")
    op.drop_table("due_dates")
    op.drop_index(op.f("ix_club_members_club_id_status_joined_at_id"), table_name="club_members")
    op.drop_table("club_members")
    op.drop_index(op.f("ix_benefit_uses_rider_id_created_at_id"), table_name="benefit_uses")
    op.drop_table("benefit_uses")
    op.drop_index(op.f("ix_user_blocks_blocked_id"), table_name="user_blocks")
    op.drop_table("user_blocks")
    op.drop_table("unlocked_achievements")
    op.drop_index(op.f("ix_trips_user_id_created_at_id"), table_name="trips")
    op.drop_table("trips")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_refresh_due_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(
        "uq_reports_target_id_reporter_id_open",
        table_name="reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_reports_status_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_table("qr_seeds")
    op.drop_index(op.f("ix_point_events_user_id_created_at_id"), table_name="point_events")
    op.drop_table("point_events")
    op.drop_table("passports")
    op.drop_index(op.f("ix_partners_status_status_changed_at_id"), table_name="partners")
    op.drop_index("ix_partners_position", table_name="partners", postgresql_using="gist")
    op.drop_index(op.f("ix_partners_owner_id"), table_name="partners")
    op.drop_index(op.f("ix_partners_cnpj"), table_name="partners")
    op.drop_table("partners")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "uq_clubs_city_code_name_key",
        table_name="clubs",
        postgresql_where=sa.text("status IN ('requested', 'approved')"),
    )
    op.drop_index(
        "uq_clubs_admin_id_requested",
        table_name="clubs",
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.drop_index(op.f("ix_clubs_status_name_key_id"), table_name="clubs")
    op.drop_index(op.f("ix_clubs_status_created_at_id"), table_name="clubs")
    op.drop_index(
        op.f("ix_clubs_search_key"),
        table_name="clubs",
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_clubs_admin_id"), table_name="clubs")
    op.drop_table("clubs")
    op.drop_index(op.f("ix_checkins_user_id_at_id"), table_name="checkins")
    op.drop_table("checkins")
    op.drop_index(op.f("ix_audit_entries_target_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_operator_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_table("verification_codes")
