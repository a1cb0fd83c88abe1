import uuid
from collections.abc import Sequence

from sqlalchemy import select

from changeover.articles.content_filter import ContentFilter
from changeover.articles.full_text import build_prefix_query, extract_title_vector
from changeover.articles.models import Article, ArticleKind
from changeover.articles.relevance import list_most_relevant_ids
from changeover.articles.serialization import load_article_schemas
from changeover.search.schemas import SearchResultsSchema
from changeover.topics.models import Topic, TopicType
from changeover.topics.search import search_topics

# Only the newest matches are ordered by relevance, so a common word costs no more than a rare one.
MAX_ARTICLE_CANDIDATES = 300
MAX_TOPIC_CANDIDATES = 50
MAX_TOPICS_PER_TYPE = 8


def search_content(text: str, limit: int, content_filter: ContentFilter) -> SearchResultsSchema:
    article_ids = [
        article_id
        for kind in ArticleKind
        for article_id in search_article_ids(text, kind, limit, content_filter)
    ]
    articles = load_article_schemas(article_ids, content_filter)
    topics = [
        topic
        for topic in search_topics(text, limit=MAX_TOPIC_CANDIDATES)
        if topic.id not in content_filter.blocked_topic_ids
    ]
    return SearchResultsSchema(
        articles=[article for article in articles if article.kind is ArticleKind.ARTICLE],
        videos=[article for article in articles if article.kind is ArticleKind.VIDEO],
        players=filter_topics(topics, TopicType.PLAYER),
        tournaments=filter_topics(topics, TopicType.TOURNAMENT),
    )


def search_article_ids(
    text: str, kind: ArticleKind, limit: int, content_filter: ContentFilter
) -> Sequence[uuid.UUID]:
    """Return one unblocked match per cluster: title matches first, then the newest."""
    text_query = build_prefix_query(text)
    candidates = (
        select(Article.id, Article.cluster_id, Article.published_at, Article.search_vector)
        .where(Article.search_vector.bool_op("@@")(text_query), Article.kind == kind)
        .where(content_filter.build_unblocked_condition())
        .order_by(Article.published_at.desc())
        .limit(MAX_ARTICLE_CANDIDATES)
        .subquery()
    )
    is_title_match = extract_title_vector(candidates.c.search_vector).bool_op("@@")(text_query)
    return list_most_relevant_ids(candidates, is_title_match, limit)


def filter_topics(topics: list[Topic], topic_type: TopicType) -> list[Topic]:
    return [topic for topic in topics if topic.type is topic_type][:MAX_TOPICS_PER_TYPE]
