"""Assembles the features into one Flask application."""

from apiflask import APIFlask

from changeover.accounts import commands as accounts_commands
from changeover.accounts import routes as accounts_routes
from changeover.auth import routes as auth_routes
from changeover.auth import tasks as auth_tasks
from changeover.auth.sessions import register_token_loaders
from changeover.catalog import commands as catalog_commands
from changeover.core import health
from changeover.core.access import register_operator_token_validator
from changeover.core.config import Settings
from changeover.core.dependencies import Dependencies
from changeover.core.extensions import configure_database, configure_http
from changeover.core.jobs import create_celery
from changeover.core.realtime.server import configure_realtime
from changeover.digest import routes as digest_routes
from changeover.feed import routes as feed_routes
from changeover.feedback import commands as feedback_commands
from changeover.feedback import routes as feedback_routes
from changeover.ingest import commands as ingest_commands
from changeover.ingest import tasks as ingest_tasks
from changeover.media import routes as media_routes
from changeover.media import tasks as media_tasks
from changeover.members import commands as members_commands
from changeover.moderation import routes as moderation_routes
from changeover.notifications import routes as notifications_routes
from changeover.notifications import tasks as notifications_tasks
from changeover.pages import routes as pages_routes
from changeover.posts import events as posts_events
from changeover.posts import routes as posts_routes
from changeover.preferences import routes as preferences_routes
from changeover.purchases import routes as purchases_routes
from changeover.purchases import tasks as purchases_tasks
from changeover.scores import commands as scores_commands
from changeover.scores import events as scores_events
from changeover.scores import routes as scores_routes
from changeover.scores.operator_tokens import is_valid_operator_token
from changeover.search import routes as search_routes
from changeover.sources import commands as sources_commands
from changeover.sources import routes as sources_routes
from changeover.tags import routes as tags_routes
from changeover.topics import routes as topics_routes
from changeover.widget import routes as widget_routes

BLUEPRINTS = [
    health.blueprint,
    accounts_routes.blueprint,
    auth_routes.blueprint,
    digest_routes.blueprint,
    feed_routes.blueprint,
    feedback_routes.blueprint,
    media_routes.blueprint,
    moderation_routes.blueprint,
    notifications_routes.blueprint,
    pages_routes.blueprint,
    posts_routes.blueprint,
    preferences_routes.blueprint,
    purchases_routes.blueprint,
    scores_routes.blueprint,
    search_routes.blueprint,
    sources_routes.blueprint,
    tags_routes.blueprint,
    topics_routes.blueprint,
    widget_routes.blueprint,
]
COMMAND_GROUPS = [
    accounts_commands.cli,
    catalog_commands.cli,
    feedback_commands.cli,
    ingest_commands.cli,
    members_commands.cli,
    scores_commands.cli,
    sources_commands.cli,
]
TASK_INTERVALS = {
    **auth_tasks.TASK_INTERVALS,
    **ingest_tasks.TASK_INTERVALS,
    **media_tasks.TASK_INTERVALS,
    **notifications_tasks.TASK_INTERVALS,
    **purchases_tasks.TASK_INTERVALS,
}
EVENT_TYPES = [*posts_events.EVENT_TYPES, *scores_events.EVENT_TYPES]


def create_app(settings: Settings, dependencies: Dependencies) -> APIFlask:
    app = APIFlask(
        "changeover",
        title="Changeover API",
        version="1.0.0",
        docs_path=None,
        spec_path=None,
        # Flask accepts None for no static route; APIFlask annotates the parameter as str.
        static_folder=None,  # type: ignore[arg-type]
    )
    app.extensions["settings"] = settings
    app.extensions["dependencies"] = dependencies
    app.extensions["celery"] = create_celery(app, settings.celery_broker_url, TASK_INTERVALS)

    configure_database(app, settings)
    # Before configure_http, so that ProxyFix also wraps Socket.IO's origin check.
    configure_realtime(app, EVENT_TYPES)
    configure_http(app, settings)
    register_token_loaders(app)
    register_operator_token_validator(app, is_valid_operator_token)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app
