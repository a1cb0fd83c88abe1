import uuid
from datetime import timedelta

from sqlalchemy import Select, Text, bindparam, select, union_all

from changeover.articles.content_filter import ContentFilter
from changeover.articles.full_text import build_prefix_query, extract_title_vector
from changeover.articles.models import Article, ArticleKind
from changeover.articles.relevance import select_ids_by_relevance
from changeover.articles.serialization import load_article_schemas
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.search.schemas import SearchResultsSchema
from changeover.topics.models import Topic, TopicType
from changeover.topics.search import search_topics

# Only the newest matches are ordered by relevance, so a common word costs no more than a rare one.
MAX_ARTICLE_CANDIDATES = 200
# Searched first. Videos are about a tenth of all articles, so both periods hold as many rows.
RECENT_PERIODS = {ArticleKind.ARTICLE: timedelta(days=2), ArticleKind.VIDEO: timedelta(days=20)}
MAX_TOPIC_CANDIDATES = 50
MAX_TOPICS_PER_TYPE = 8


def select_matching_ids(kind: ArticleKind) -> Select[uuid.UUID]:
    """Select one unblocked match per cluster: title matches first, then the newest."""
    text_query = build_prefix_query(bindparam("text", type_=Text))
    newest_matches = (
        select(Article.id, Article.cluster_id, Article.published_at, Article.search_vector)
        .where(Article.search_vector.bool_op("@@")(text_query), Article.kind == kind)
        .where(ContentFilter().build_unblocked_condition())
        .order_by(Article.published_at.desc())
        .limit(MAX_ARTICLE_CANDIDATES)
    )
    is_recent = Article.published_at >= bindparam(f"recent_{kind}_time")
    # PostgreSQL runs the branches in order, and skips the second if the first fills the limit.
    branches = union_all(newest_matches.where(is_recent), newest_matches.where(~is_recent))
    candidates = branches.limit(MAX_ARTICLE_CANDIDATES).subquery()
    is_title_match = extract_title_vector(candidates.c.search_vector).bool_op("@@")(text_query)
    return select_ids_by_relevance(candidates, is_title_match).limit(bindparam("limit"))


# Built once: constructing this statement takes about as long as running it.
MATCHING_IDS_QUERY = union_all(*map(select_matching_ids, ArticleKind))


def search_content(text: str, limit: int, content_filter: ContentFilter) -> SearchResultsSchema:
    parameters = content_filter.build_parameters() | {"text": text, "limit": limit}
    for kind, period in RECENT_PERIODS.items():
        parameters[f"recent_{kind}_time"] = get_current_time() - period
    article_ids = db.session.scalars(MATCHING_IDS_QUERY, parameters).all()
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


def filter_topics(topics: list[Topic], topic_type: TopicType) -> list[Topic]:
    return [topic for topic in topics if topic.type is topic_type][:MAX_TOPICS_PER_TYPE]
