import uuid

from apiflask import APIBlueprint
from flask import after_this_request, request
from werkzeug import Response

from changeover.articles.content_filter import ContentFilter, accept_content_filter
from changeover.core.access import AccessLevel, require_access
from changeover.core.coalescing import coalesce_read
from changeover.scores.operator_api import routes as operator_routes
from changeover.scores.reads import details, draws, featured, scoreboard, topic_pages
from changeover.scores.reads.schemas import (
    CurrentEditionSchema,
    DrawQuery,
    DrawSchema,
    FeaturedMatchesSchema,
    MatchDetailSchema,
    PlayerMatchesSchema,
    ScoreboardQuery,
    ScoreboardSchema,
)
from changeover.scores.serializers import serialize_match

blueprint = APIBlueprint("scores", __name__)
blueprint.register_blueprint(operator_routes.blueprint)


def add_etag(response: Response) -> Response:
    """The ETag is weak, so that it is the same for every content encoding."""
    response.headers["Cache-Control"] = "private, no-cache"
    response.add_etag(weak=True)
    return response.make_conditional(request)


@blueprint.get("/scores")
@require_access(AccessLevel.PUBLIC)
@blueprint.input(ScoreboardQuery, location="query", arg_name="query")
@blueprint.output(ScoreboardSchema)
def list_scores(query: ScoreboardQuery) -> ScoreboardSchema:
    """List matches by tournament, most important first. A matching If-None-Match gets 304."""
    key = ("scoreboard", query.model_dump_json())
    result = coalesce_read(key, lambda: scoreboard.build_scoreboard(query))
    after_this_request(add_etag)
    return result


@blueprint.get("/scores/featured")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.output(FeaturedMatchesSchema)
def list_featured_matches(content_filter: ContentFilter) -> FeaturedMatchesSchema:
    """List unblocked matches that are in play or due soon, those of followed players first."""
    matches = featured.list_featured_matches(content_filter)
    return FeaturedMatchesSchema(items=[serialize_match(match) for match in matches])


@blueprint.get("/matches/<uuid:match_id>")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.output(MatchDetailSchema)
def get_match(match_id: uuid.UUID, content_filter: ContentFilter) -> MatchDetailSchema:
    """Get a match with its head-to-head, each side's last five results and related articles."""
    return details.get_match_detail(match_id, content_filter)


@blueprint.get("/topics/<slug:topic_id>/matches")
@require_access(AccessLevel.PUBLIC)
@blueprint.output(PlayerMatchesSchema)
def get_player_matches(topic_id: str) -> PlayerMatchesSchema:
    """Get a player's live or next match and recent results."""
    return topic_pages.get_player_matches(topic_id)


@blueprint.get("/topics/<slug:topic_id>/edition")
@require_access(AccessLevel.PUBLIC)
@blueprint.output(CurrentEditionSchema)
def get_current_edition(topic_id: str) -> CurrentEditionSchema:
    """Get the current edition of a tournament topic, with its matches."""
    return topic_pages.get_current_edition(topic_id)


@blueprint.get("/tournaments/<uuid:tournament_id>/draw")
@require_access(AccessLevel.PUBLIC)
@blueprint.input(DrawQuery, location="query", arg_name="query")
@blueprint.output(DrawSchema)
def get_draw(tournament_id: uuid.UUID, query: DrawQuery) -> DrawSchema:
    """Get the knockout bracket of one event, by round."""
    return draws.get_draw(tournament_id, query.event_type)
