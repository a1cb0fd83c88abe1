"""The publishers' feeds, pages, images and clips."""

from flask import Blueprint, Response, render_template, request, send_from_directory
from werkzeug.http import http_date

from changeover.core.errors import NotFoundError
from dev.assets import ASSETS_DIRECTORY, CLIP_DURATIONS_SECONDS
from dev.publishers.records import Publisher, read_publishers
from dev.services.state import get_services_state

ASSET_PATH_PATTERN = "/assets/<any(artwork, clips, logos):directory_name>/<file_name>"
ASSET_MAX_AGE_SECONDS = 3600

blueprint = Blueprint("publishers", __name__, template_folder="templates")
blueprint.add_app_template_filter(http_date)


@blueprint.context_processor
def build_template_context() -> dict[str, object]:
    state = get_services_state()
    return {
        "base_url": state.base_url,
        "start_time": state.start_time,
        "clip_durations": CLIP_DURATIONS_SECONDS,
    }


@blueprint.get("/publishers/<publisher_id>")
def get_home_page(publisher_id: str) -> str:
    return render_template("home.html", publisher=get_publisher(publisher_id))


@blueprint.get("/publishers/<publisher_id>/feed.xml")
def get_feed(publisher_id: str) -> Response:
    publisher = get_publisher(publisher_id)
    document = render_template(f"{publisher.feed_format}.xml", publisher=publisher)
    response = Response(document, mimetype=f"application/{publisher.feed_format}+xml")
    response.add_etag()
    response.make_conditional(request)
    return response


@blueprint.get("/publishers/<publisher_id>/articles/<slug>")
def get_article_page(publisher_id: str, slug: str) -> str:
    publisher = get_publisher(publisher_id)
    for article in publisher.articles:
        if article.slug == slug:
            return render_template("article.html", publisher=publisher, article=article)
    raise NotFoundError(f"publisher id={publisher_id!r} has no article with slug={slug!r}")


@blueprint.get(ASSET_PATH_PATTERN)
def get_asset(directory_name: str, file_name: str) -> Response:
    """Answers Range requests, without which iOS does not play a clip."""
    directory = ASSETS_DIRECTORY / directory_name
    return send_from_directory(directory, file_name, max_age=ASSET_MAX_AGE_SECONDS)


def get_publisher(publisher_id: str) -> Publisher:
    publisher = read_publishers().get(publisher_id)
    if publisher is None:
        raise NotFoundError(f"no publisher has id={publisher_id!r}")
    return publisher
