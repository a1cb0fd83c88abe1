"""Starts the parts of the stack in dependency order. `exit_stack` stops them in reverse."""

import random
from contextlib import ExitStack

import httpx
from flask import Flask
from sqlalchemy import select

from changeover.articles.models import Article
from changeover.catalog import service as catalog
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from dev.app import create_app
from dev.community.seed import seed_community
from dev.publishers.storage import list_pending_source_ids, save_publishers
from dev.services.app import create_services_app, run_http_server
from dev.services.state import ServicesState
from dev.settings import LOOPBACK_HOST, DevSettings
from dev.simulator.client import OperatorClient, rotate_simulator_token
from dev.simulator.controls import SimulatorControls
from dev.simulator.engine import STEP_INTERVAL, Simulator
from dev.smtp import run_smtp_server
from dev.stack import commands
from dev.stack.database import acquire_database, migrate_database
from dev.stack.jobs import run_beat, run_periodically
from dev.stack.options import StackOptions
from dev.stack.ports import check_ports, is_port_open
from dev.stack.processes import Supervisor

API_TIMEOUT_SECONDS = 60


def start_stack(options: StackOptions, exit_stack: ExitStack) -> Supervisor:
    """Return once the stack has its data and answers on every port but Metro's."""
    settings = options.settings
    check_ports(options)
    exit_stack.enter_context(acquire_database(settings, should_reset=options.should_reset))
    app = create_app(settings)
    supervisor = Supervisor()
    exit_stack.callback(supervisor.stop_processes)
    # This also creates the broker's tables, which the worker and Beat would race to create.
    app.extensions["celery"].control.purge()
    for command in commands.list_commands(options):
        supervisor.start_process(command)

    with app.app_context():
        migrate_database()
        catalog.load_topics()
        simulator = create_simulator(settings, exit_stack)
        state = start_services(app, settings, simulator, exit_stack)
        db.session.commit()
        wait_for_port(supervisor, "the API", str(settings.host), settings.api_port)
        if options.has_fixtures:
            # Before the first poll, so that articles get the topics that the matches create.
            simulator.load_fixtures()
            ingest_fixture_sources(app, state, supervisor, exit_stack)
            seed_community()
            db.session.commit()
            exit_stack.enter_context(run_periodically(app, simulator.run_step, STEP_INTERVAL))
        else:
            ingest_real_sources(app, supervisor, exit_stack)
    if options.has_preview:
        wait_for_port(supervisor, "the preview", LOOPBACK_HOST, settings.preview_port)
    state.is_ready = True
    return supervisor


def create_simulator(settings: DevSettings, exit_stack: ExitStack) -> Simulator:
    # trust_env=False keeps requests to the local API away from HTTP_PROXY.
    http_client = exit_stack.enter_context(
        httpx.Client(base_url=settings.api_url, timeout=API_TIMEOUT_SECONDS, trust_env=False)
    )
    return Simulator(OperatorClient(http_client, rotate_simulator_token()), random.Random())


def start_services(
    app: Flask, settings: DevSettings, simulator: Simulator, exit_stack: ExitStack
) -> ServicesState:
    inbox = exit_stack.enter_context(run_smtp_server(settings.smtp_port, settings.state_directory))
    state = ServicesState(
        base_url=settings.services_url,
        start_time=get_current_time(),
        inbox=inbox,
        push_sender=app.extensions["dependencies"].push_sender,
        controls=SimulatorControls(simulator),
    )
    services_app = create_services_app(app, state)
    exit_stack.enter_context(
        run_http_server(services_app, str(settings.host), settings.services_port)
    )
    return state


def ingest_fixture_sources(
    app: Flask, state: ServicesState, supervisor: Supervisor, exit_stack: ExitStack
) -> None:
    save_publishers(state.base_url, state.start_time)
    db.session.commit()
    # Beat polls every source when it starts.
    exit_stack.enter_context(run_beat(app))
    supervisor.wait_until(lambda: not list_pending_source_ids(), "the fixture articles")


def ingest_real_sources(app: Flask, supervisor: Supervisor, exit_stack: ExitStack) -> None:
    catalog.load_sources()
    db.session.commit()
    exit_stack.enter_context(run_beat(app))
    query = select(Article.id).limit(1)
    supervisor.wait_until(lambda: db.session.scalar(query) is not None, "the first article")


def wait_for_port(supervisor: Supervisor, service_name: str, host: str, port: int) -> None:
    supervisor.wait_until(lambda: is_port_open(host, port), service_name)
