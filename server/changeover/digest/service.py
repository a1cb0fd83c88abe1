from datetime import datetime, timedelta

from changeover.articles.content_filter import ContentFilter
from changeover.core.dependencies import get_current_time
from changeover.digest.clusters import list_most_covered_articles, list_top_videos
from changeover.digest.matches import list_results, list_upcoming_matches
from changeover.digest.schemas import DigestSchema
from changeover.scores.serializers import serialize_match

MIN_PERIOD = timedelta(hours=12)
DEFAULT_PERIOD = timedelta(hours=24)
MAX_PERIOD = timedelta(days=7)


def build_digest(requested_since: datetime | None, content_filter: ContentFilter) -> DigestSchema:
    now = get_current_time()
    since = clamp_start_time(requested_since, now)
    return DigestSchema(
        since=since,
        generated_at=now,
        results=map(serialize_match, list_results(since, content_filter)),
        articles=list_most_covered_articles(since, now, content_filter),
        videos=list_top_videos(since, now, content_filter),
        upcoming_matches=map(serialize_match, list_upcoming_matches(now, content_filter)),
    )


def clamp_start_time(since: datetime | None, now: datetime) -> datetime:
    period = DEFAULT_PERIOD if since is None else now - since
    return now - min(max(period, MIN_PERIOD), MAX_PERIOD)
