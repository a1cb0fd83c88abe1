"""Parses the files in `data/`, which identify members by display name and articles by title."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from changeover.members.models import MemberRole

DATA_DIRECTORY = Path(__file__).parent / "data"


class Fixture(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ReportFixture(Fixture):
    reporter: str
    reason: str


class MemberFixture(Fixture):
    name: str
    email: str
    age_days: int
    role: MemberRole = MemberRole.MEMBER
    avatar: str | None = None
    # Whether the fixtures' upvotes and poll votes can be assigned to this member.
    is_voter: bool = True
    reports: tuple[ReportFixture, ...] = ()


class ContentFixture(Fixture):
    author: str
    age_hours: float
    body: str = ""
    reports: tuple[ReportFixture, ...] = ()


class PollOptionFixture(Fixture):
    text: str
    vote_count: int


class PostFixture(ContentFixture):
    title: str
    images: tuple[str, ...] = ()
    article: str | None = None
    upvote_count: int = 0
    options: tuple[PollOptionFixture, ...] = ()
    comments: tuple[ContentFixture, ...] = ()


class TagFixture(Fixture):
    article: str
    topic_id: str
    members: tuple[str, ...]


def load_member_fixtures() -> list[MemberFixture]:
    rows = read_rows(DATA_DIRECTORY / "members.toml", "members")
    return [MemberFixture.model_validate(row) for row in rows]


def load_tag_fixtures() -> list[TagFixture]:
    rows = read_rows(DATA_DIRECTORY / "tags.toml", "tags")
    return [TagFixture.model_validate(row) for row in rows]


def load_post_fixtures() -> list[PostFixture]:
    """Return the posts oldest first."""
    paths = sorted((DATA_DIRECTORY / "posts").glob("*.toml"))
    posts = [PostFixture.model_validate(row) for path in paths for row in read_rows(path, "posts")]
    return sorted(posts, key=lambda post: post.age_hours, reverse=True)


def read_rows(path: Path, table_name: str) -> list[object]:
    return list(tomllib.loads(path.read_text(encoding="utf-8"))[table_name])
