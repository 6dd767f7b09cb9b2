"""Tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "daily_salts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("salt", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_daily_salts")),
    )
    op.create_table(
        "forum_categories",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forum_categories")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("slug", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("region", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("landscape", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "landscape IN ('coast', 'islands', 'tropics')", name=op.f("ck_groups_landscape")
        ),
        sa.CheckConstraint("member_count >= 0", name=op.f("ck_groups_member_count")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("slug", name=op.f("uq_groups_slug")),
    )
    op.create_table(
        "job_runs",
        sa.Column("job_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("job_name", "day", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "place_index_cells",
        sa.Column("key", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_place_index_cells")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("boat_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("home_port", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("avatar_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 2 AND 40", name=op.f("ck_users_display_name")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("avatar_key", name=op.f("uq_users_avatar_key")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "blocks",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("blocked_user_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("user_id <> blocked_user_id", name=op.f("ck_blocks_other_user")),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "counted_views",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("view_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["day"], ["daily_salts.day"], name=op.f("fk_counted_views_day"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("day", "view_hash", name=op.f("pk_counted_views")),
    )
    op.create_table(
        "country_guides",
        sa.Column("country_code", sqlmodel.sql.sqltypes.AutoString(length=2), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sea", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "sea IN ('mediterranean', 'caribbean')", name=op.f("ck_country_guides_sea")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"],
            ["users.id"],
            name=op.f("fk_country_guides_updated_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("country_code", name=op.f("pk_country_guides")),
    )
    op.create_index(
        op.f("ix_country_guides_updated_by"), "country_guides", ["updated_by"], unique=False
    )
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("purpose IN ('verify', 'reset')", name=op.f("ck_email_codes_purpose")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("operation", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("response_json", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "memberships",
        sa.Column("group_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_memberships_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("moderator_id", sa.BigInteger(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.BigInteger(), nullable=False),
        sa.Column("related_id", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "action IN ('auto_hide', 'hide', 'restore', 'dismiss', 'merge', 'revert', 'suspend', 'unsuspend')",
            name=op.f("ck_moderation_actions_action"),
        ),
        sa.CheckConstraint(
            "target_type IN ('place', 'review', 'media', 'post', 'thread', 'user')",
            name=op.f("ck_moderation_actions_target_type"),
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_geospatial_table(
        "places",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column(
            "position",
            Geometry(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
            ),
            sa.Computed("ST_SetSRID(ST_MakePoint(lon, lat), 4326)", persisted=True),
            nullable=True,
        ),
        sa.Column("country_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("depth_min_m", sa.Float(), nullable=True),
        sa.Column("depth_max_m", sa.Float(), nullable=True),
        sa.Column("seabed", sa.Text(), nullable=True),
        sa.Column("shelter_from", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("estimated_shelter_from", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("services", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("amenities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("vhf_channel", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("source", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("source_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("license", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_by", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("has_member_edit", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("merged_into", sa.BigInteger(), nullable=True),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("favourite_count", sa.Integer(), nullable=False),
        sa.Column("view_count", sa.Integer(), nullable=False),
        sa.Column("recent_view_count", sa.Integer(), nullable=False),
        sa.Column("warning_count", sa.Integer(), nullable=False),
        sa.Column("has_prohibition", sa.Boolean(), nullable=False),
        sa.Column("cover_photo_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("popularity", sa.Float(), nullable=False),
        sa.Column("search_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("index_cell_key", sa.Integer(), nullable=True),
        sa.Column("index_row_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.CheckConstraint(
            "seabed IN ('sand', 'mud', 'weed', 'rock', 'mixed')", name=op.f("ck_places_seabed")
        ),
        sa.CheckConstraint(
            "status IN ('active', 'hidden', 'merged')", name=op.f("ck_places_status")
        ),
        sa.CheckConstraint("type IN ('anchorage', 'marina', 'port')", name=op.f("ck_places_type")),
        sa.CheckConstraint("depth_min_m <= depth_max_m", name=op.f("ck_places_depth_order")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_places_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["merged_into"], ["places.id"], name=op.f("fk_places_merged_into"), ondelete="RESTRICT"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
        sa.UniqueConstraint("source", "source_id", name=op.f("uq_places_source_source_id")),
    )
    op.create_geospatial_index(
        "idx_places_position",
        "places",
        ["position"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(op.f("ix_places_created_by"), "places", ["created_by"], unique=False)
    op.create_index(
        "ix_places_filters",
        "places",
        ["lon", "lat"],
        unique=False,
        postgresql_include=[
            "popularity",
            "id",
            "type",
            "services",
            "amenities",
            "shelter_from",
            "estimated_shelter_from",
            "rating_sum",
            "review_count",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_places_index_cell_key"), "places", ["index_cell_key"], unique=False)
    op.create_index(
        op.f("ix_places_lon_lat_popularity_id"),
        "places",
        ["lon", "lat", "popularity", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_places_merged_into"), "places", ["merged_into"], unique=False)
    op.create_index(
        op.f("ix_places_popularity_id_lon_lat"),
        "places",
        ["popularity", "id", "lon", "lat"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_places_search_name_prefix",
        "places",
        ["search_name"],
        unique=False,
        postgresql_ops={"search_name": "text_pattern_ops"},
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_places_search_name_trigram",
        "places",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("state IN ('open', 'resolved')", name=op.f("ck_reports_state")),
        sa.CheckConstraint(
            "target_type IN ('place', 'review', 'media', 'post', 'thread')",
            name=op.f("ck_reports_target_type"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_target_type_target_id"),
        "reports",
        ["target_type", "target_id"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_user_id"), "reports", ["user_id"], unique=False)
    op.create_index(
        "uq_reports_open_per_member",
        "reports",
        ["target_type", "target_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "session_tokens",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_session_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_session_tokens")),
    )
    op.create_index(op.f("ix_session_tokens_user_id"), "session_tokens", ["user_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reply_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_activity_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("status IN ('visible', 'hidden')", name=op.f("ck_threads_status")),
        sa.CheckConstraint("char_length(text) BETWEEN 1 AND 5000", name=op.f("ck_threads_text")),
        sa.CheckConstraint("char_length(title) BETWEEN 5 AND 120", name=op.f("ck_threads_title")),
        sa.CheckConstraint("reply_count >= 0", name=op.f("ck_threads_reply_count")),
        sa.ForeignKeyConstraint(
            ["category"],
            ["forum_categories.id"],
            name=op.f("fk_threads_category"),
            ondelete="RESTRICT",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_threads_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
    )
    op.create_index(
        op.f("ix_threads_category_status_last_activity_at_id"),
        "threads",
        ["category", "status", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_threads_last_activity_at_id"), "threads", ["last_activity_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_threads_search_title"),
        "threads",
        ["search_title"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_threads_user_id"), "threads", ["user_id"], unique=False)
    op.create_table(
        "daily_views",
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_daily_views_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("place_id", "day", name=op.f("pk_daily_views")),
    )
    op.create_index(op.f("ix_daily_views_day"), "daily_views", ["day"], unique=False)
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("added_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_favourites_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "place_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_place_id"), "favourites", ["place_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("storage_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("caption", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("warning_category", sa.Text(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("is_under_review", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'warning') = (warning_category IS NOT NULL)",
            name=op.f("ck_media_warning_has_category"),
        ),
        sa.CheckConstraint(
            "kind <> 'photo' OR storage_key IS NOT NULL", name=op.f("ck_media_photo_has_file")
        ),
        sa.CheckConstraint("kind IN ('photo', 'note', 'warning')", name=op.f("ck_media_kind")),
        sa.CheckConstraint("status IN ('visible', 'hidden')", name=op.f("ck_media_status")),
        sa.CheckConstraint(
            "warning_category IN ('hazard', 'prohibition', 'other')",
            name=op.f("ck_media_warning_category"),
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_media_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_media_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_media_storage_key")),
    )
    op.create_index(
        op.f("ix_media_place_id_kind_created_at_id"),
        "media",
        ["place_id", "kind", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_media_user_id"), "media", ["user_id"], unique=False)
    op.create_table(
        "place_edits",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("source", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("changed_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reverted_edit_id", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_edits_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reverted_edit_id"],
            ["place_edits.id"],
            name=op.f("fk_place_edits_reverted_edit_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_place_edits_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_edits")),
        sa.UniqueConstraint("place_id", "version", name=op.f("uq_place_edits_place_id_version")),
    )
    op.create_index(
        op.f("ix_place_edits_reverted_edit_id"), "place_edits", ["reverted_edit_id"], unique=False
    )
    op.create_index(op.f("ix_place_edits_user_id"), "place_edits", ["user_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("group_id", sa.BigInteger(), nullable=True),
        sa.Column("thread_id", sa.BigInteger(), nullable=True),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("status IN ('visible', 'hidden')", name=op.f("ck_posts_status")),
        sa.CheckConstraint(
            "(group_id IS NULL) <> (thread_id IS NULL)", name=op.f("ck_posts_one_parent")
        ),
        sa.CheckConstraint("char_length(text) BETWEEN 1 AND 5000", name=op.f("ck_posts_text")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_posts_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_posts_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_posts_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        op.f("ix_posts_group_id_created_at_id"),
        "posts",
        ["group_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_posts_thread_id_created_at_id"),
        "posts",
        ["thread_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_posts_user_id"), "posts", ["user_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("visit_date", sa.Date(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.CheckConstraint("status IN ('visible', 'hidden')", name=op.f("ck_reviews_status")),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars")),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_reviews_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reviews_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("place_id", "user_id", name=op.f("uq_reviews_place_id_user_id")),
    )
    op.create_index(
        op.f("ix_reviews_place_id_updated_at_id"),
        "reviews",
        ["place_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reviews_user_id"), "reviews", ["user_id"], unique=False)
    op.create_table(
        "warning_answers",
        sa.Column("media_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("is_still_there", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_warning_answers_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_warning_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("media_id", "user_id", name=op.f("pk_warning_answers")),
    )
    op.create_index(
        op.f("ix_warning_answers_user_id"), "warning_answers", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_warning_answers_user_id"), table_name="warning_answers")
    op.drop_table("warning_answers")
    op.drop_index(op.f("ix_reviews_user_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_place_id_updated_at_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_posts_user_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_thread_id_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_group_id_created_at_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_place_edits_user_id"), table_name="place_edits")
    op.drop_index(op.f("ix_place_edits_reverted_edit_id"), table_name="place_edits")
    op.drop_table("place_edits")
    op.drop_index(op.f("ix_media_user_id"), table_name="media")
    op.drop_index(op.f("ix_media_place_id_kind_created_at_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_favourites_place_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_index(op.f("ix_daily_views_day"), table_name="daily_views")
    op.drop_table("daily_views")
    op.drop_index(op.f("ix_threads_user_id"), table_name="threads")
    op.drop_index(
        op.f("ix_threads_search_title"),
        table_name="threads",
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_threads_last_activity_at_id"), table_name="threads")
    op.drop_index(op.f("ix_threads_category_status_last_activity_at_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_session_tokens_user_id"), table_name="session_tokens")
    op.drop_table("session_tokens")
    op.drop_index(
        "uq_reports_open_per_member",
        table_name="reports",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(op.f("ix_reports_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_target_type_target_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        "ix_places_search_name_trigram",
        table_name="places",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_places_search_name_prefix",
        table_name="places",
        postgresql_ops={"search_name": "text_pattern_ops"},
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        op.f("ix_places_popularity_id_lon_lat"),
        table_name="places",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_places_merged_into"), table_name="places")
    op.drop_index(
        op.f("ix_places_lon_lat_popularity_id"),
        table_name="places",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_places_index_cell_key"), table_name="places")
    op.drop_index(
        "ix_places_filters",
        table_name="places",
        postgresql_include=[
            "popularity",
            "id",
            "type",
            "services",
            "amenities",
            "shelter_from",
            "estimated_shelter_from",
            "rating_sum",
            "review_count",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_places_created_by"), table_name="places")
    op.drop_geospatial_index(
        "idx_places_position", table_name="places", postgresql_using="gist", column_name="position"
    )
    op.drop_geospatial_table("places")
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_created_at_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("idempotency_records")
    op.drop_table("email_codes")
    op.drop_index(op.f("ix_country_guides_updated_by"), table_name="country_guides")
    op.drop_table("country_guides")
    op.drop_table("counted_views")
    op.drop_index(op.f("ix_blocks_blocked_user_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_table("place_index_cells")
    op.drop_table("job_runs")
    op.drop_table("groups")
    op.drop_table("forum_categories")
    op.drop_table("daily_salts")
