from datetime import timedelta

from changeover.core.database import db
from changeover.topics.models import Topic
from tests.factories.scores import create_match
from tests.support.concurrency import run_concurrently
from tests.support.operator import build_match_body, build_sets, build_side


def list_outcomes(items):
    return [item["outcome"] for item in items]


def test_each_row_has_its_own_outcome(operator, tournament):
    create_match()

    items = operator.upsert_matches(
        build_match_body(tournament, round="R7"),
        build_match_body(tournament, status="live"),
        build_match_body(tournament, "Max Voss", "Ben Cole", status="live", sets=build_sets("9-1")),
        "not an object",
        build_match_body(tournament, "Tom Berg", "Leo Marsh"),
    )

    assert list_outcomes(items) == ["rejected", "updated", "rejected", "rejected", "created"]
    assert [item["error"]["field"] for item in items if item["error"]] == ["round", "sets", None]


def test_row_with_swapped_players_keeps_the_stored_order(operator, tournament):
    match = create_match("Tom Berg", "Leo Marsh")
    row = build_match_body(
        tournament,
        sideA=build_side("Leo Marsh", seed=4),
        sideB=build_side("Tom Berg"),
        status="live",
        sets=build_sets("5-2"),
        gamePoints={"a": "40", "b": "15"},
        server="a",
    )

    operator.upsert_matches(row)

    assert (match.player_a_id, match.seed_b, match.server) == ("tom-berg", 4, "b")
    assert (match.sets, match.game_points) == (((2, 5, None),), ("15", "40"))


def test_omitted_details_keep_their_values(operator, tournament):
    match = create_match(court="Court 3", seed_a=1)

    operator.upsert_matches(build_match_body(tournament, status="live"))

    assert (match.status, match.court, match.seed_a) == ("live", "Court 3", 1)


def test_earlier_batch_cannot_overwrite_a_later_one(operator, tournament, clock):
    match = create_match(status="live", sets=[(4, 1)])
    row = build_match_body(tournament, status="live", sets=build_sets("3-1"))

    [item] = operator.upsert_matches(row, observed_at=clock.get_time() - timedelta(seconds=1))

    assert item["error"]["field"] == "observedAt"
    assert match.sets == ((4, 1, None),)


def test_future_observation_time_does_not_block_later_batches(operator, tournament, clock):
    row = build_match_body(tournament, status="live")
    operator.upsert_matches(row, observed_at=clock.get_time() + timedelta(days=1))

    assert list_outcomes(operator.upsert_matches(row)) == ["updated"]


def test_repeated_result_is_unchanged(operator, tournament):
    match = create_match(status="finished", sets=[(6, 4), (6, 3)])
    row = build_match_body(tournament, status="finished", sets=build_sets("6-4 6-3"))

    assert list_outcomes(operator.upsert_matches(row)) == ["unchanged"]
    assert match.version == 1


def test_different_result_for_finished_match_is_rejected(operator, tournament):
    create_match(status="finished")
    row = build_match_body(tournament, status="finished", sets=build_sets("6-0 6-0"))

    assert "frozen" in operator.upsert_matches(row)[0]["error"]["message"]


def test_live_match_cannot_return_to_scheduled(operator, tournament):
    match = create_match(status="live")

    [item] = operator.upsert_matches(build_match_body(tournament))

    assert (item["error"]["field"], match.status) == ("status", "live")


def test_two_rows_for_one_match_apply_in_order(operator, tournament):
    items = operator.upsert_matches(
        build_match_body(tournament), build_match_body(tournament, status="live")
    )

    assert list_outcomes(items) == ["created", "updated"]
    assert items[1]["match"]["status"] == "live"


def test_concurrent_batches_create_a_match_once(app, operator, tournament):
    row = build_match_body(tournament)

    def send_batch():
        return operator.upsert_matches(row)[0]["outcome"]

    assert sorted(run_concurrently(app, [send_batch, send_batch])) == ["created", "unchanged"]


def test_rejected_row_creates_no_player(operator, tournament):
    operator.upsert_matches(
        build_match_body(tournament, "Tom Berg", drawIndex=99), build_match_body(tournament)
    )

    assert db.session.get(Topic, "tom-berg") is None
