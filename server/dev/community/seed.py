from sqlalchemy import select

from changeover.articles.models import Article
from changeover.core.database import db
from changeover.posts.models import ContentStatus
from changeover.tags.service import apply_tag
from dev.community.fixtures import load_member_fixtures, load_post_fixtures, load_tag_fixtures
from dev.community.members import MembersByName, seed_members
from dev.community.posts import seed_post


def seed_community() -> None:
    """Create the missing fixtures and refresh the dates of all. What a user changed is kept.

    Call after the fixture articles are ingested, and then commit.
    """
    member_fixtures = load_member_fixtures()
    members = seed_members(member_fixtures)
    voters = [members[fixture.name] for fixture in member_fixtures if fixture.is_voter]
    for fixture in load_post_fixtures():
        post = seed_post(fixture, members, voters)
        article = find_article(fixture.article) if fixture.article else None
        if article is not None and post.status is not ContentStatus.DELETED:
            post.linked_article_id = article.id
    seed_tags(members)


def seed_tags(members: MembersByName) -> None:
    for fixture in load_tag_fixtures():
        article = find_article(fixture.article)
        for name in fixture.members:
            if article is not None and fixture.topic_id not in article.topic_ids:
                apply_tag(members[name], article.id, fixture.topic_id)


def find_article(title: str) -> Article | None:
    query = select(Article).filter_by(title=title).order_by(Article.published_at.desc())
    return db.session.scalar(query.limit(1))
