"""Poll options and votes."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ConflictError, InvalidInputError
from changeover.members.models import Member
from changeover.posts.locks import lock_community_writes
from changeover.posts.models import PollOption, PollVote, Post, PostType
from changeover.posts.visibility import lock_visible_post


def build_poll_options(post_type: PostType, texts: Sequence[str]) -> list[PollOption]:
    if post_type is PostType.POLL and not texts:
        raise InvalidInputError("A poll needs options.", field="pollOptions")
    if post_type is PostType.STORY and texts:
        raise InvalidInputError("Only a poll can have options.", field="pollOptions")
    return [PollOption(sort_order=index, text=text) for index, text in enumerate(texts)]


def replace_poll_options(post: Post, texts: list[str]) -> None:
    if texts == post.poll_option_texts:
        return
    if post.poll_vote_count > 0:
        raise ConflictError("Options can’t change once someone has voted.", field="pollOptions")
    post.poll_options = build_poll_options(post.type, texts)


def cast_vote(member: Member, post_id: uuid.UUID, option_id: uuid.UUID) -> Post:
    """Record the member's one vote, or move it to `option_id`."""
    lock_community_writes(member)
    post = lock_visible_post(post_id, member)
    options = {option.id: option for option in post.poll_options}
    if option_id not in options:
        raise InvalidInputError("That option isn’t in this poll.", field="optionId")
    if post.is_poll_closed(get_current_time()):
        raise ConflictError("This poll has closed.")

    vote = db.session.scalar(select(PollVote).filter_by(member_id=member.id, post_id=post.id))
    if vote is None:
        vote = PollVote(member_id=member.id, post_id=post.id, created_at=get_current_time())
        db.session.add(vote)
    else:
        options[vote.option_id].vote_count -= 1
    vote.option_id = option_id
    options[option_id].vote_count += 1
    return post


def calculate_percentage(vote_count: int, total_count: int) -> int:
    """Round half up, because `round` would turn 12.5 into 12 but 87.5 into 88."""
    return int(100 * vote_count / total_count + 0.5) if total_count else 0
