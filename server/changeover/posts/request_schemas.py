import enum
import uuid
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from changeover.core.pagination import PageQuery
from changeover.core.schemas import RequestSchema
from changeover.media.schemas import MediaUrl
from changeover.posts.models import PostType

MAX_IMAGE_COUNT = 4
MIN_POLL_OPTION_COUNT = 2
MAX_POLL_OPTION_COUNT = 6


def reject_duplicate_options(texts: list[str]) -> list[str]:
    if len({text.casefold() for text in texts}) < len(texts):
        raise ValueError("Each option must be different.")
    return texts


PostTitle = Annotated[str, StringConstraints(min_length=5, max_length=120)]
PostBody = Annotated[str, StringConstraints(max_length=5000)]
CommentBody = Annotated[str, StringConstraints(min_length=1, max_length=1000)]
ImageUrls = Annotated[list[MediaUrl], Field(max_length=MAX_IMAGE_COUNT)]
PollOptionTexts = Annotated[
    list[Annotated[str, StringConstraints(min_length=1, max_length=60)]],
    Field(min_length=MIN_POLL_OPTION_COUNT, max_length=MAX_POLL_OPTION_COUNT),
    AfterValidator(reject_duplicate_options),
]


class PostSort(enum.StrEnum):
    NEW = "new"
    TOP = "top"


class CommentSort(enum.StrEnum):
    OLDEST = "oldest"
    NEWEST = "newest"


class PostListQuery(PageQuery):
    sort: PostSort = PostSort.NEW


class CommentListQuery(PageQuery):
    sort: CommentSort = CommentSort.OLDEST


class CreatePostRequest(RequestSchema):
    """A retry with the same `id` returns the first attempt's post. A story omits `pollOptions`."""

    id: uuid.UUID = Field(default_factory=uuid.uuid4)
    type: PostType
    title: PostTitle
    body: PostBody = ""
    image_urls: ImageUrls = Field(default_factory=list)
    poll_options: PollOptionTexts | None = None
    linked_article_id: uuid.UUID | None = None


class EditPostRequest(RequestSchema):
    """An omitted field keeps its value."""

    title: PostTitle | None = None
    body: PostBody | None = None
    image_urls: ImageUrls | None = None
    poll_options: PollOptionTexts | None = None


class CreateCommentRequest(RequestSchema):
    """A retry with the same `id` returns the first attempt's comment."""

    id: uuid.UUID = Field(default_factory=uuid.uuid4)
    post_id: uuid.UUID
    body: CommentBody


class EditCommentRequest(RequestSchema):
    body: CommentBody


class CastVoteRequest(RequestSchema):
    post_id: uuid.UUID
    option_id: uuid.UUID
