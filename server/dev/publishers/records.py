"""Reads the publishers in data/, one TOML file each."""

import functools
import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from changeover.core.text import build_slug, normalize_text
from changeover.sources.models import SourceKind

DATA_DIRECTORY = Path(__file__).parent / "data"


class FixtureArticle(BaseModel, extra="forbid"):
    title: str
    # The age when the stack starts.
    age_hours: float
    artwork: str | None = None
    clip: str | None = None
    summary: str
    paragraphs: list[str]

    @property
    def slug(self) -> str:
        return normalize_text(self.title).replace(" ", "-")

    def get_publication_time(self, start_time: datetime) -> datetime:
        return (start_time - timedelta(hours=self.age_hours)).replace(microsecond=0)


class Publisher(BaseModel, extra="forbid"):
    name: str
    tagline: str
    color: str
    feed_format: Literal["rss", "atom"]
    kind: SourceKind
    articles: list[FixtureArticle]

    @property
    def id(self) -> str:
        """Also the id of the publisher's source."""
        return build_slug(self.name)

    def build_home_url(self, base_url: str) -> str:
        return f"{base_url}/publishers/{self.id}"

    def build_feed_url(self, base_url: str) -> str:
        return f"{self.build_home_url(base_url)}/feed.xml"

    def build_article_url(self, base_url: str, article: FixtureArticle) -> str:
        return f"{self.build_home_url(base_url)}/articles/{article.slug}"


@functools.cache
def read_publishers() -> dict[str, Publisher]:
    """Map each publisher's id to the publisher."""
    publishers = [
        Publisher.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
    ]
    return {publisher.id: publisher for publisher in publishers}
