import uuid

from apiflask import APIBlueprint

from changeover.auth.sessions import get_current_member, get_optional_member
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.tags import service
from changeover.tags.schemas import ApplyTagRequest, ArticleTagListSchema

blueprint = APIBlueprint("tags", __name__)


@blueprint.get("/articles/<uuid:article_id>/tags")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.output(ArticleTagListSchema)
def list_article_tags(article_id: uuid.UUID) -> ArticleTagListSchema:
    """List the topics that members applied to an article, most applied first."""
    return service.list_article_tags(article_id, get_optional_member())


@blueprint.post("/tags")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.input(ApplyTagRequest, arg_name="body")
@blueprint.output(ArticleTagListSchema)
def apply_tag(body: ApplyTagRequest) -> ArticleTagListSchema:
    """Apply a topic to an article. The third member to apply it gets it accepted."""
    service.apply_tag(get_current_member(), body.article_id, body.topic_id)
    db.session.commit()
    return service.list_article_tags(body.article_id, get_current_member())
