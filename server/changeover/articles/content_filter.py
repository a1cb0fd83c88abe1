"""The caller's follows and blocks, which every client sends as request headers."""

import functools
import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Any

from apiflask import APIBlueprint
from flask import after_this_request
from pydantic import AfterValidator, Field
from sqlalchemy import ColumnElement, Text, all_, and_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from werkzeug import Response

from changeover.articles.models import Article
from changeover.core.schemas import MAX_SLUG_LENGTH, SLUG_PATTERN, RequestSchema

MAX_IDS_PER_HEADER = 200
MAX_HEADER_LENGTH = MAX_IDS_PER_HEADER * (MAX_SLUG_LENGTH + len(", "))
ID_PATTERN = re.compile(SLUG_PATTERN)
FOLLOWED_TOPICS_HEADER = "X-Followed-Topic-Ids"
BLOCKED_TOPICS_HEADER = "X-Blocked-Topic-Ids"
BLOCKED_SOURCES_HEADER = "X-Blocked-Source-Ids"

View = Callable[..., Any]


@dataclass(frozen=True)
class ContentFilter:
    followed_topic_ids: frozenset[str] = frozenset()
    blocked_topic_ids: frozenset[str] = frozenset()
    blocked_source_ids: frozenset[str] = frozenset()

    def is_unblocked(self, source_id: str, topic_ids: tuple[str, ...]) -> bool:
        if source_id in self.blocked_source_ids:
            return False
        return self.blocked_topic_ids.isdisjoint(topic_ids)

    def build_unblocked_condition(self, article: type[Article] = Article) -> ColumnElement[bool]:
        """Return `is_unblocked` as SQL. `article` is the model or an alias of it."""
        source_ids, topic_ids = list(self.blocked_source_ids), list(self.blocked_topic_ids)
        return and_(
            article.source_id != all_(bindparam("blocked_source_ids", source_ids, ARRAY(Text))),
            ~article.topic_ids.overlap(bindparam("blocked_topic_ids", topic_ids)),
        )

    def build_parameters(self) -> dict[str, object]:
        """Return the values that apply this filter to a statement built with another filter."""
        return {
            "blocked_source_ids": list(self.blocked_source_ids),
            "blocked_topic_ids": list(self.blocked_topic_ids),
        }


def split_ids(header_value: str) -> frozenset[str]:
    return frozenset(item.strip() for item in header_value.split(",")) - {""}


def validate_id_list(header_value: str) -> str:
    ids = split_ids(header_value)
    if len(ids) > MAX_IDS_PER_HEADER:
        raise ValueError(f"header holds id_count={len(ids)}, above max_ids={MAX_IDS_PER_HEADER}")
    if not all(map(ID_PATTERN.fullmatch, ids)):
        raise ValueError(f"header must hold comma-separated ids that match {SLUG_PATTERN}")
    return header_value


IdList = Annotated[
    str,
    Field(
        max_length=MAX_HEADER_LENGTH,
        description=f"At most {MAX_IDS_PER_HEADER} comma-separated ids.",
    ),
    AfterValidator(validate_id_list),
]


class ContentFilterHeaders(RequestSchema):
    x_followed_topic_ids: IdList = Field(default="", alias=FOLLOWED_TOPICS_HEADER)
    x_blocked_topic_ids: IdList = Field(default="", alias=BLOCKED_TOPICS_HEADER)
    x_blocked_source_ids: IdList = Field(default="", alias=BLOCKED_SOURCES_HEADER)

    def build_filter(self) -> ContentFilter:
        """A topic that is both followed and blocked counts as blocked."""
        blocked_topic_ids = split_ids(self.x_blocked_topic_ids)
        return ContentFilter(
            followed_topic_ids=split_ids(self.x_followed_topic_ids) - blocked_topic_ids,
            blocked_topic_ids=blocked_topic_ids,
            blocked_source_ids=split_ids(self.x_blocked_source_ids),
        )


def add_vary_header(response: Response) -> Response:
    response.vary.update([FOLLOWED_TOPICS_HEADER, BLOCKED_TOPICS_HEADER, BLOCKED_SOURCES_HEADER])
    return response


def accept_content_filter(blueprint: APIBlueprint) -> Callable[[View], View]:
    """Declare the three headers, vary on them, and pass them to the view as `content_filter`."""

    def decorate_view(view: View) -> View:
        @blueprint.input(ContentFilterHeaders, location="headers", arg_name="headers")
        @functools.wraps(view)
        def call_view(*, headers: ContentFilterHeaders, **arguments: Any) -> Any:
            after_this_request(add_vary_header)
            return view(content_filter=headers.build_filter(), **arguments)

        return call_view

    return decorate_view
