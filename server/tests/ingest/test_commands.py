from datetime import timedelta

from tests.factories.sources import create_source
from tests.support.feed_documents import build_item


def test_run_prints_one_line_per_source(run_command, feed_server, polled_source):
    create_source("Tour Wire", feed_url=feed_server.build_url("/missing"))
    feed_server.publish_items(build_item(), build_item(title=""))
    feed_server.set_response(path="/missing", status=404)

    result = run_command("ingest", "run")

    assert sorted(result.output.splitlines()) == [
        "baseline-daily: stored new=1 updated=0 skipped=1",
        "tour-wire: failed error='server responded with status=404'",
    ]


def test_prune_prints_the_article_count(run_command, ingest_items, clock):
    ingest_items(build_item())
    clock.advance_time(timedelta(days=365))

    assert run_command("ingest", "prune").output == "Pruned article_count=1\n"
