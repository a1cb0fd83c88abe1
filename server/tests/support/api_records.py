"""One record of each kind, and a token for each kind of caller."""

from types import SimpleNamespace

from changeover.auth.codes import issue_code
from changeover.core.database import db
from changeover.moderation.actions import hide_item
from changeover.moderation.reports import create_report
from changeover.moderation.schemas import CreateReportRequest, TargetRequest
from tests.factories.articles import create_article, create_video
from tests.factories.media import create_media
from tests.factories.members import create_auth_headers, create_member
from tests.factories.posts import create_comment, create_poll, create_post
from tests.factories.scores import create_match, create_operator_headers
from tests.factories.topics import create_tour_topics
from tests.support.community import build_target_body, build_vote_body, create_moderator


def stringify_values(body):
    return {name: str(value) for name, value in body.items()}


def create_api_records():
    """The records hold plain values, which stay readable after a request deletes their rows."""
    member, moderator = create_member(), create_moderator()
    create_tour_topics()
    match = create_match()
    create_match("Jannik Sinner", "Novak Djokovic", status="finished")
    create_match("Taylor Fritz", "Ben Shelton", status="live")
    article = create_article("Sinner reaches the final", topic_ids=["jannik-sinner"])
    create_video(cluster_id=article.cluster_id)
    own_poll = create_poll(member, linked_article_id=article.id)
    other_poll, hidden_post = create_poll(), create_post()
    create_report(moderator, CreateReportRequest(**build_target_body(other_poll), reason="Spam"))
    hide_item(moderator, TargetRequest(**build_target_body(hidden_post)))
    media = create_media(member)
    records = SimpleNamespace(
        headers_by_caller={
            "reader": {},
            "member": create_auth_headers(member),
            "moderator": create_auth_headers(moderator),
            "operator": create_operator_headers(),
        },
        ids={
            "article_id": str(article.id),
            "cluster_id": str(article.cluster_id),
            "comment_id": str(create_comment(own_poll, member).id),
            "match_id": str(match.id),
            "media_id": str(media.id),
            "member_id": str(other_poll.author_id),
            "post_id": str(own_poll.id),
            "topic_id": "jannik-sinner",
            "tournament_id": str(match.tournament_id),
        },
        source_id=article.source_id,
        media_url=media.url,
        reported_target=stringify_values(build_target_body(other_poll)),
        hidden_target=stringify_values(build_target_body(hidden_post)),
        vote=stringify_values(build_vote_body(other_poll, 0)),
        sign_in={"email": member.email, "code": issue_code(member.email).code},
    )
    db.session.commit()
    return records
