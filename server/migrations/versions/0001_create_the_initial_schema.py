"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "clusters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_article_id", sa.Uuid(), nullable=True),
        sa.Column("article_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("txid_current()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["merged_into_id"],
            ["clusters.id"],
            name=op.f("fk_clusters_merged_into_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clusters")),
    )
    op.create_index(
        op.f("ix_clusters_article_count_updated_at"),
        "clusters",
        ["article_count", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clusters_merged_into_id"), "clusters", ["merged_into_id"], unique=False
    )
    op.create_index(
        op.f("ix_clusters_transaction_id"), "clusters", ["transaction_id"], unique=False
    )
    op.create_table(
        "deduplication_keys",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_deduplication_keys")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("display_name_key", sa.Text(), nullable=False),
        sa.Column("has_generated_name", sa.Boolean(), nullable=False),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("reputation", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("member", "moderator", name="memberrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("display_name_key", name=op.f("uq_members_display_name_key")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
    )
    op.create_table(
        "notification_messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("start", "result", name="notificationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("spoiler_free_title", sa.Text(), nullable=False),
        sa.Column("spoiler_free_body", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_messages")),
        sa.UniqueConstraint(
            "match_id", "kind", name=op.f("uq_notification_messages_match_id_kind")
        ),
    )
    op.create_table(
        "operator_tokens",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_operator_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_operator_tokens_token_hash")),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_expires_at"), "rate_limit_events", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_hash"), "rate_limit_events", ["key_hash"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("remaining_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("web", "video", name="sourcekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("feed_url", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
        sa.UniqueConstraint("feed_url", name=op.f("uq_sources_feed_url")),
    )
    op.create_table(
        "topics",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "player",
                "tournament",
                "tour",
                "theme",
                name="topictype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column(
            "surface",
            sa.Enum(
                "hard", "clay", "grass", "indoor", name="surface", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("tour_topic_id", sa.Text(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_in_catalog", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_tsvector('simple', search_text)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["tour_topic_id"], ["topics.id"], name=op.f("fk_topics_tour_topic_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_topics")),
    )
    op.create_index(
        op.f("ix_topics_id_surface"),
        "topics",
        ["id", "surface"],
        unique=False,
        postgresql_where="surface IS NOT NULL",
    )
    op.create_index(
        op.f("ix_topics_name_keys"),
        "topics",
        ["name_keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_topics_revision"), "topics", ["revision"], unique=False)
    op.create_index(
        op.f("ix_topics_search_vector"),
        "topics",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_topics_sort_order_id"), "topics", ["sort_order", "id"], unique=False)
    op.create_index(
        op.f("ix_topics_type_sort_order_id"), "topics", ["type", "sort_order", "id"], unique=False
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("cluster_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("article", "video", name="articlekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("video_url", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("topic_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ingested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', regexp_replace(regexp_replace(replace(replace(replace(replace(replace(replace(lower(normalize(title, NFKD)), 'ł', 'l'), 'ø', 'o'), 'đ', 'dj'), 'ß', 'ss'), 'æ', 'ae'), 'ı', 'i'), '[̀-ͯ]', '', 'g'), '[^[:alnum:] ]', ' ', 'g')), 'A') || to_tsvector('simple', regexp_replace(regexp_replace(replace(replace(replace(replace(replace(replace(lower(normalize(excerpt, NFKD)), 'ł', 'l'), 'ø', 'o'), 'đ', 'dj'), 'ß', 'ss'), 'æ', 'ae'), 'ı', 'i'), '[̀-ͯ]', '', 'g'), '[^[:alnum:] ]', ' ', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("txid_current()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["cluster_id"],
            ["clusters.id"],
            name=op.f("fk_articles_cluster_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["source_id"], ["sources.id"], name=op.f("fk_articles_source_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(op.f("ix_articles_cluster_id"), "articles", ["cluster_id"], unique=False)
    op.create_index(
        op.f("ix_articles_kind_published_at"), "articles", ["kind", "published_at"], unique=False
    )
    op.create_index(
        op.f("ix_articles_published_at_id"), "articles", ["published_at", "id"], unique=False
    )
    op.create_index(
        "ix_articles_search_vector_article",
        "articles",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where="kind = 'article'",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        "ix_articles_search_vector_video",
        "articles",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where="kind = 'video'",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_articles_source_id_published_at"),
        "articles",
        ["source_id", "published_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_articles_topic_ids"),
        "articles",
        ["topic_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_articles_transaction_id"), "articles", ["transaction_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_auth_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "unattached",
                "public",
                "restricted",
                name="mediastatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["members.id"], name=op.f("fk_media_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_status_created_at"), "media", ["status", "created_at"], unique=False
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "member_badges",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_badges_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "badge_id", name=op.f("pk_member_badges")),
    )
    op.create_table(
        "member_blocks",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_member_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_member_id"],
            ["members.id"],
            name=op.f("fk_member_blocks_blocked_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_blocks_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "blocked_member_id", name=op.f("pk_member_blocks")),
    )
    op.create_index(
        op.f("ix_member_blocks_blocked_member_id"),
        "member_blocks",
        ["blocked_member_id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("message_id", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("push_service", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["notification_messages.id"], name=op.f("fk_notifications_message_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "device_id", "message_id", name=op.f("uq_notifications_device_id_message_id")
        ),
    )
    op.create_index(
        op.f("ix_notifications_due_at_id"),
        "notifications",
        ["due_at", "id"],
        unique=False,
        postgresql_where=sa.text("claimed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_member_id"),
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("member_id IS NOT NULL"),
    )
    op.create_table(
        "poll_states",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("body_hash", sa.Text(), nullable=True),
        sa.Column("not_modified_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("error_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_poll_states_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", name=op.f("pk_poll_states")),
    )
    op.create_table(
        "preferences",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("followed_topic_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("blocked_topic_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("blocked_source_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("notify_prominent", sa.Boolean(), nullable=False),
        sa.Column("notify_match_start", sa.Boolean(), nullable=False),
        sa.Column("notify_match_result", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_preferences_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_preferences")),
    )
    op.create_index(
        op.f("ix_preferences_followed_topic_ids"),
        "preferences",
        ["followed_topic_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "purchases",
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="purchasestore", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "pending", "revoked", name="purchasestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_purchases_member_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_member_id"), "purchases", ["member_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("public_key", sa.Text(), nullable=True),
        sa.Column("auth_secret", sa.Text(), nullable=True),
        sa.Column("push_service", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_spoiler_free", sa.Boolean(), nullable=False),
        sa.Column("followed_topic_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("notify_prominent", sa.Boolean(), nullable=False),
        sa.Column("notify_match_start", sa.Boolean(), nullable=False),
        sa.Column("notify_match_result", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_push_tokens_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_index(
        op.f("ix_push_tokens_followed_topic_ids"),
        "push_tokens",
        ["followed_topic_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_push_tokens_member_id"), "push_tokens", ["member_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post", "comment", "profile", name="reporttargettype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("text_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["members.id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "target_id",
            "target_type",
            "reporter_id",
            name=op.f("uq_reports_target_id_target_type_reporter_id"),
        ),
    )
    op.create_index(
        op.f("ix_reports_created_at_id"),
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_reporter_id_created_at"),
        "reports",
        ["reporter_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "reputation_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "post",
                "comment",
                "tag_accepted",
                "upvote_received",
                "hidden_penalty",
                name="reputationreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_reputation_events_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reputation_events")),
    )
    op.create_index(
        op.f("ix_reputation_events_member_id_reason"),
        "reputation_events",
        ["member_id", "reason"],
        unique=False,
    )
    op.create_table(
        "tournaments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "tour",
            sa.Enum("men", "women", "mixed", name="tournamenttour", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "grand_slam",
                "olympics",
                "finals",
                "tour_1000",
                "team",
                "tour_500",
                "tour_250",
                "tour",
                "challenger",
                "itf",
                "other",
                name="tournamentcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "surface",
            sa.Enum(
                "hard", "clay", "grass", "indoor", name="surface", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["topic_id"], ["topics.id"], name=op.f("fk_tournaments_topic_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournaments")),
        sa.UniqueConstraint(
            "topic_id", "start_date", name=op.f("uq_tournaments_topic_id_start_date")
        ),
    )
    op.create_index(op.f("ix_tournaments_start_date"), "tournaments", ["start_date"], unique=False)
    op.create_table(
        "article_features",
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("features_json", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["articles.id"],
            name=op.f("fk_article_features_article_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sequence_number", name=op.f("pk_article_features")),
        sa.UniqueConstraint("article_id", name=op.f("uq_article_features_article_id")),
    )
    op.create_index(
        op.f("ix_article_features_published_at"), "article_features", ["published_at"], unique=False
    )
    op.create_table(
        "article_tags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["articles.id"],
            name=op.f("fk_article_tags_article_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_article_tags_member_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["topic_id"], ["topics.id"], name=op.f("fk_article_tags_topic_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article_tags")),
        sa.UniqueConstraint(
            "article_id",
            "topic_id",
            "member_id",
            name=op.f("uq_article_tags_article_id_topic_id_member_id"),
        ),
    )
    op.create_index(
        op.f("ix_article_tags_member_id_created_at"),
        "article_tags",
        ["member_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("screenshot_id", sa.Uuid(), nullable=True),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_feedback_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["screenshot_id"],
            ["media.id"],
            name=op.f("fk_feedback_screenshot_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_created_at"), "feedback", ["created_at"], unique=False)
    op.create_index(op.f("ix_feedback_member_id"), "feedback", ["member_id"], unique=False)
    op.create_index(op.f("ix_feedback_screenshot_id"), "feedback", ["screenshot_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event_type",
            sa.Enum(
                "mens_singles",
                "womens_singles",
                "mens_doubles",
                "womens_doubles",
                "mixed_doubles",
                name="matcheventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "round",
            sa.Enum(
                "Q1",
                "Q2",
                "Q3",
                "Q4",
                "RR",
                "R128",
                "R64",
                "R32",
                "R16",
                "QF",
                "SF",
                "BR",
                "F",
                name="matchround",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("draw_index", sa.Integer(), nullable=True),
        sa.Column("best_of", sa.Integer(), nullable=False),
        sa.Column(
            "scoring_format",
            sa.Enum(
                "standard",
                "grand_slam",
                "advantage_final_set",
                "match_tiebreak",
                "no_ad_match_tiebreak",
                "short_sets",
                name="scoringformat",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("court", sa.Text(), nullable=True),
        sa.Column("player_a_id", sa.Text(), nullable=False),
        sa.Column("partner_a_id", sa.Text(), nullable=True),
        sa.Column("seed_a", sa.Integer(), nullable=True),
        sa.Column("player_b_id", sa.Text(), nullable=False),
        sa.Column("partner_b_id", sa.Text(), nullable=True),
        sa.Column("seed_b", sa.Integer(), nullable=True),
        sa.Column("pairing_key", sa.Text(), nullable=False),
        sa.Column("topic_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "suspended",
                "finished",
                "retired",
                "walkover",
                name="matchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_note", sa.Text(), nullable=True),
        sa.Column("sets", postgresql.JSONB(), nullable=False),
        sa.Column("game_points", postgresql.JSONB(), nullable=True),
        sa.Column(
            "server",
            sa.Enum("a", "b", "none", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "winner",
            sa.Enum("a", "b", "none", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "start_time_type",
            sa.Enum(
                "exact",
                "not_before",
                "date_only",
                name="starttimetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_a_id"], ["topics.id"], name=op.f("fk_matches_partner_a_id")
        ),
        sa.ForeignKeyConstraint(
            ["partner_b_id"], ["topics.id"], name=op.f("fk_matches_partner_b_id")
        ),
        sa.ForeignKeyConstraint(
            ["player_a_id"], ["topics.id"], name=op.f("fk_matches_player_a_id")
        ),
        sa.ForeignKeyConstraint(
            ["player_b_id"], ["topics.id"], name=op.f("fk_matches_player_b_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_matches_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint(
            "pairing_key",
            "tournament_id",
            "event_type",
            "round",
            name=op.f("uq_matches_pairing_key_tournament_id_event_type_round"),
        ),
    )
    op.create_index(op.f("ix_matches_finished_at"), "matches", ["finished_at"], unique=False)
    op.create_index(op.f("ix_matches_start_time"), "matches", ["start_time"], unique=False)
    op.create_index(
        op.f("ix_matches_status_start_time"), "matches", ["status", "start_time"], unique=False
    )
    op.create_index(
        op.f("ix_matches_topic_ids"), "matches", ["topic_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        op.f("ix_matches_tournament_id_event_type"),
        "matches",
        ["tournament_id", "event_type"],
        unique=False,
    )
    op.create_table(
        "posts",
        sa.Column(
            "type",
            sa.Enum("story", "poll", name="posttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("linked_article_id", sa.Uuid(), nullable=True),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "hidden", "deleted", name="contentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "comment_count >= 0 AND score >= 0", name=op.f("ck_posts_counters_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_posts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["linked_article_id"],
            ["articles.id"],
            name=op.f("fk_posts_linked_article_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_id"),
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_posts_hidden_at_id"),
        "posts",
        ["hidden_at", "id"],
        unique=False,
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_posts_linked_article_id"), "posts", ["linked_article_id"], unique=False
    )
    op.create_index(
        op.f("ix_posts_score_created_at_id"), "posts", ["score", "created_at", "id"], unique=False
    )
    op.create_table(
        "comments",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "hidden", "deleted", name="contentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_comments_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_author_id_created_at_id"),
        "comments",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(
        op.f("ix_comments_hidden_at_id"),
        "comments",
        ["hidden_at", "id"],
        unique=False,
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "poll_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("vote_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("vote_count >= 0", name=op.f("ck_poll_options_vote_count_not_negative")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_poll_options_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poll_options")),
    )
    op.create_index(op.f("ix_poll_options_post_id"), "poll_options", ["post_id"], unique=False)
    op.create_table(
        "upvotes",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_upvotes_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_upvotes_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "post_id", name=op.f("pk_upvotes")),
    )
    op.create_index(op.f("ix_upvotes_post_id"), "upvotes", ["post_id"], unique=False)
    op.create_table(
        "poll_votes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_poll_votes_member_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["option_id"],
            ["poll_options.id"],
            name=op.f("fk_poll_votes_option_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_poll_votes_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poll_votes")),
        sa.UniqueConstraint("member_id", "post_id", name=op.f("uq_poll_votes_member_id_post_id")),
    )
    op.create_index(op.f("ix_poll_votes_option_id"), "poll_votes", ["option_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_poll_votes_option_id"), table_name="poll_votes")
    op.drop_table("poll_votes")
    op.drop_index(op.f("ix_upvotes_post_id"), table_name="upvotes")
    op.drop_table("upvotes")
    op.drop_index(op.f("ix_poll_options_post_id"), table_name="poll_options")
    op.drop_table("poll_options")
    op.drop_index(op.f("ix_comments_post_id_created_at_id"), table_name="comments")
    op.drop_index(
        op.f("ix_comments_hidden_at_id"),
        table_name="comments",
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_comments_author_id_created_at_id"),
        table_name="comments",
        postgresql_include=["status"],
    )
    op.drop_table("comments")
    op.drop_index(op.f("ix_posts_score_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_linked_article_id"), table_name="posts")
    op.drop_index(
        op.f("ix_posts_hidden_at_id"),
        table_name="posts",
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_posts_created_at_id"), table_name="posts")
    op.drop_index(
        op.f("ix_posts_author_id_created_at_id"), table_name="posts", postgresql_include=["status"]
    )
    op.drop_table("posts")
    op.drop_index(op.f("ix_matches_tournament_id_event_type"), table_name="matches")
    op.drop_index(op.f("ix_matches_topic_ids"), table_name="matches", postgresql_using="gin")
    op.drop_index(op.f("ix_matches_status_start_time"), table_name="matches")
    op.drop_index(op.f("ix_matches_start_time"), table_name="matches")
    op.drop_index(op.f("ix_matches_finished_at"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_feedback_screenshot_id"), table_name="feedback")
    op.drop_index(op.f("ix_feedback_member_id"), table_name="feedback")
    op.drop_index(op.f("ix_feedback_created_at"), table_name="feedback")
    op.drop_table("feedback")
    op.drop_index(op.f("ix_article_tags_member_id_created_at"), table_name="article_tags")
    op.drop_table("article_tags")
    op.drop_index(op.f("ix_article_features_published_at"), table_name="article_features")
    op.drop_table("article_features")
    op.drop_index(op.f("ix_tournaments_start_date"), table_name="tournaments")
    op.drop_table("tournaments")
    op.drop_index(op.f("ix_reputation_events_member_id_reason"), table_name="reputation_events")
    op.drop_table("reputation_events")
    op.drop_index(op.f("ix_reports_reporter_id_created_at"), table_name="reports")
    op.drop_index(
        op.f("ix_reports_created_at_id"),
        table_name="reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_push_tokens_member_id"), table_name="push_tokens")
    op.drop_index(
        op.f("ix_push_tokens_followed_topic_ids"), table_name="push_tokens", postgresql_using="gin"
    )
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_purchases_member_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(
        op.f("ix_preferences_followed_topic_ids"), table_name="preferences", postgresql_using="gin"
    )
    op.drop_table("preferences")
    op.drop_table("poll_states")
    op.drop_index(
        op.f("ix_notifications_member_id"),
        table_name="notifications",
        postgresql_where=sa.text("member_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_due_at_id"),
        table_name="notifications",
        postgresql_where=sa.text("claimed_at IS NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_member_blocks_blocked_member_id"), table_name="member_blocks")
    op.drop_table("member_blocks")
    op.drop_table("member_badges")
    op.drop_index(op.f("ix_media_uploader_id"), table_name="media")
    op.drop_index(op.f("ix_media_status_created_at"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_auth_sessions_member_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_articles_transaction_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_topic_ids"), table_name="articles", postgresql_using="gin")
    op.drop_index(op.f("ix_articles_source_id_published_at"), table_name="articles")
    op.drop_index(
        "ix_articles_search_vector_video",
        table_name="articles",
        postgresql_using="gin",
        postgresql_where="kind = 'video'",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(
        "ix_articles_search_vector_article",
        table_name="articles",
        postgresql_using="gin",
        postgresql_where="kind = 'article'",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_articles_published_at_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_kind_published_at"), table_name="articles")
    op.drop_index(op.f("ix_articles_cluster_id"), table_name="articles")
    op.drop_table("articles")
    op.drop_index(op.f("ix_topics_type_sort_order_id"), table_name="topics")
    op.drop_index(op.f("ix_topics_sort_order_id"), table_name="topics")
    op.drop_index(
        op.f("ix_topics_search_vector"),
        table_name="topics",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_topics_revision"), table_name="topics")
    op.drop_index(
        op.f("ix_topics_name_keys"),
        table_name="topics",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        op.f("ix_topics_id_surface"), table_name="topics", postgresql_where="surface IS NOT NULL"
    )
    op.drop_table("topics")
    op.drop_table("sources")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_events_key_hash"), table_name="rate_limit_events")
    op.drop_index(op.f("ix_rate_limit_events_expires_at"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_table("operator_tokens")
    op.drop_table("notification_messages")
    op.drop_table("members")
    op.drop_table("deduplication_keys")
    op.drop_index(op.f("ix_clusters_transaction_id"), table_name="clusters")
    op.drop_index(op.f("ix_clusters_merged_into_id"), table_name="clusters")
    op.drop_index(op.f("ix_clusters_article_count_updated_at"), table_name="clusters")
    op.drop_table("clusters")
