import uuid
from datetime import timedelta

from sqlalchemy import false, func, select

from changeover.articles.models import Article
from changeover.articles.service import NOT_FOUND_MESSAGE, add_article_topic, get_article
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ConflictError, InvalidInputError, NotFoundError
from changeover.core.rate_limits import RateLimit, consume_rate_limit
from changeover.members.models import Member
from changeover.posts.locks import lock_community_writes
from changeover.reputation.models import ReputationReason
from changeover.reputation.service import ReputationChange, apply_reputation_changes
from changeover.tags.models import ArticleTag
from changeover.tags.schemas import ArticleTagListSchema, ArticleTagSchema
from changeover.topics.models import Topic

REQUIRED_MEMBER_COUNT = 3
TAG_RATE_LIMIT = RateLimit("tag", 30, timedelta(days=1), "You’ve reached the daily tag limit.")


def apply_tag(member: Member, article_id: uuid.UUID, topic_id: str) -> None:
    """Applying the same tag again changes nothing."""
    lock_community_writes(member)
    article = lock_article(article_id)
    query = select(ArticleTag).filter_by(article_id=article.id, topic_id=topic_id)
    # Locked, because an account deletion removes pending tags without locking their articles.
    existing_tags = db.session.scalars(query.with_for_update()).all()
    if any(tag.member_id == member.id for tag in existing_tags):
        return

    consume_rate_limit(TAG_RATE_LIMIT, member.rate_limit_key)
    topic = get_taggable_topic(article, topic_id)
    tag = ArticleTag(
        article_id=article.id, topic_id=topic.id, member_id=member.id, created_at=get_current_time()
    )
    db.session.add(tag)
    db.session.flush()
    if len(existing_tags) + 1 == REQUIRED_MEMBER_COUNT:
        add_article_topic(article, topic)
        accept_tags([*existing_tags, tag])


def lock_article(article_id: uuid.UUID) -> Article:
    article = db.session.get(Article, article_id, with_for_update={"key_share": True})
    if article is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return article


def get_taggable_topic(article: Article, topic_id: str) -> Topic:
    topic = db.session.get(Topic, topic_id)
    if topic is None:
        raise InvalidInputError("Choose a topic from the list.", field="topicId")
    if topic.id in article.topic_ids:
        raise ConflictError("This story already has that topic.", field="topicId")
    return topic


def accept_tags(tags: list[ArticleTag]) -> None:
    for tag in tags:
        tag.accepted_at = get_current_time()
    reason = ReputationReason.TAG_ACCEPTED
    apply_reputation_changes(
        *(ReputationChange(tag.member_id, reason, f"tag:{tag.id}") for tag in tags)
    )


def list_article_tags(article_id: uuid.UUID, viewer: Member | None) -> ArticleTagListSchema:
    article = get_article(article_id)
    is_own = ArticleTag.member_id.is_not_distinct_from(viewer.id) if viewer else false()
    rows = db.session.execute(
        select(Topic, func.count(), func.bool_or(is_own))
        .join(ArticleTag)
        .where(ArticleTag.article_id == article.id)
        .group_by(Topic.id)
        .order_by(func.count().desc(), Topic.name)
    )
    items = [
        ArticleTagSchema(
            topic=topic,
            member_count=member_count,
            is_accepted=member_count >= REQUIRED_MEMBER_COUNT,
            has_applied=has_applied,
        )
        for topic, member_count, has_applied in rows
    ]
    return ArticleTagListSchema(
        items=items, required_member_count=REQUIRED_MEMBER_COUNT, topic_ids=article.topic_ids
    )
