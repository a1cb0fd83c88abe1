from sqlalchemy import select

from changeover.articles.models import Article
from changeover.core.database import db
from changeover.ingest.polling import poll_active_sources


def run_polls():
    return list(poll_active_sources())


def load_articles():
    """Return every article, newest first."""
    return db.session.scalars(select(Article).order_by(Article.published_at.desc())).all()


def load_titles():
    return [article.title for article in load_articles()]
