import pytest

from changeover.core.database import db
from changeover.sources.models import PollState, SourceKind
from changeover.sources.service import list_sources
from tests.factories.sources import create_source

FEED_URL = "https://news.example/feed"


@pytest.fixture
def add_source(run_command):
    def run_add_command(name="Lob & Volley", feed_url=FEED_URL):
        options = ["--name", name, "--kind", "video", "--feed-url", feed_url]
        return run_command("sources", "add", *options)

    return run_add_command


def test_add_creates_an_active_source(add_source):
    result = add_source()

    (source,) = list_sources()
    assert result.output == "Added source lob-volley\n"
    assert (source.name, source.kind) == ("Lob & Volley", SourceKind.VIDEO)
    assert (source.feed_url, source.active) == (FEED_URL, True)


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("name", "!!!"),
        ("name", "x" * 61),
        ("name", "Red\x1b[31m"),
        ("feed_url", "news.example/feed"),
        ("feed_url", "file:///feed.xml"),
        ("feed_url", "https://user:secret@news.example/feed"),
    ],
)
def test_add_rejects_invalid_value(add_source, parameter, value):
    result = add_source(**{parameter: value})

    assert result.exit_code == 1
    assert f"{parameter} must" in result.output
    assert list_sources() == []


@pytest.mark.parametrize("changes", [{"name": "Tour Wire"}, {"feed_url": f"{FEED_URL}/2"}])
def test_add_rejects_duplicate_id_or_feed_url(add_source, changes):
    add_source()

    result = add_source(**changes)

    assert result.exit_code == 1
    assert "source id='lob-volley' already" in result.output


@pytest.mark.parametrize(("command", "expected_active"), [("enable", True), ("disable", False)])
def test_command_sets_active(run_command, command, expected_active):
    source = create_source(active=not expected_active)

    run_command("sources", command, source.id)

    assert source.active is expected_active


def test_enable_rejects_unknown_id(run_command):
    result = run_command("sources", "enable", "missing")

    assert result.exit_code == 1
    assert "no source has id='missing'" in result.output


def test_list_shows_source_that_was_never_polled(run_command):
    create_source("Tour Wire", feed_url=FEED_URL, active=False)

    assert run_command("sources", "list").output == (
        f"tour-wire: inactive kind=web name='Tour Wire' feed_url={FEED_URL} last_success_at=never\n"
    )


def test_list_shows_last_success_and_last_error(run_command, clock):
    state = PollState(source_id=create_source().id, last_error="status=500", error_count=2)
    state.last_success_at = state.last_error_at = clock.get_time()
    db.session.add(state)

    assert run_command("sources", "list").output.endswith(
        "last_success_at=2027-01-27T12:00:00+00:00 error_count=2 "
        "last_error_at=2027-01-27T12:00:00+00:00 last_error='status=500'\n"
    )
