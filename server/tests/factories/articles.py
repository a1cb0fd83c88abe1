import itertools
import uuid
from datetime import timedelta

from changeover.articles.models import Article, ArticleKind, Cluster
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from tests.factories.sources import create_source

sequence = itertools.count(1)


def create_cluster(**overrides):
    cluster = Cluster(**{"updated_at": get_current_time()} | overrides)
    db.session.add(cluster)
    db.session.flush()
    return cluster


def create_article(title=None, *, source=None, cluster_id=None, age_hours=0, **overrides):
    """Create an article, in a new cluster and from a new source unless those are given."""
    number = next(sequence)
    cluster = db.session.get(Cluster, cluster_id) if cluster_id else create_cluster()
    if "source_id" not in overrides:
        overrides["source_id"] = (source or create_source(f"Publisher {number}")).id
    defaults = {
        "id": uuid.uuid4(),
        "kind": ArticleKind.ARTICLE,
        "title": title or f"Headline {number}",
        "excerpt": "",
        "url": f"https://publisher.example/articles/{number}",
        "published_at": get_current_time() - timedelta(hours=age_hours),
        "ingested_at": get_current_time(),
    }
    article = Article(cluster_id=cluster.id, **defaults | overrides)
    cluster.lead_article_id = cluster.lead_article_id or article.id
    cluster.article_count += 1
    db.session.add(article)
    db.session.flush()
    return article


def create_video(title=None, **overrides):
    defaults = {"kind": ArticleKind.VIDEO, "video_url": "https://publisher.example/clip.mp4"}
    return create_article(title, **defaults | overrides)
