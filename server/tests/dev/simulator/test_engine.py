from datetime import timedelta

from changeover.scores.enums import MatchEventType, MatchRound, MatchStatus
from changeover.scores.models import Match
from dev.simulator.engine import (
    HEARTBEAT_INTERVAL,
    MIN_LIVE_MATCH_COUNT,
    MIN_POINT_INTERVAL,
)
from dev.tournaments.storage import find_matches, load_match
from tests.factories.scores import create_match, create_tournament

IS_LIVE = Match.status == MatchStatus.LIVE


def get_live_scores():
    return {match.id: match.score for match in find_matches(IS_LIVE)}


def find_match(player_id, status):
    [match] = find_matches(Match.player_a_id == player_id, Match.status == status)
    return match


def play_point_in_each_match(simulator, clock):
    clock.advance_time(MIN_POINT_INTERVAL)
    for _ in find_matches(IS_LIVE):
        simulator.run_step()


def list_unchanged_ids(previous_scores):
    return [key for key, score in get_live_scores().items() if score == previous_scores[key]]


def test_dataset_has_every_status_and_event_type(loaded_simulator):
    matches = find_matches()

    assert {match.status for match in matches} == set(MatchStatus)
    assert {match.event_type for match in matches} == set(MatchEventType)


def test_every_player_has_country(loaded_simulator):
    players = {player for match in find_matches() for player in match.players_a + match.players_b}

    assert [player.name for player in players if player.country is None] == []


def test_restart_next_day_redates_matches(loaded_simulator, clock):
    one_day = timedelta(days=1)
    expected_times = [match.start_time + one_day for match in find_matches()]
    clock.advance_time(one_day)

    loaded_simulator.load_fixtures()

    assert [match.start_time for match in find_matches()] == expected_times


def test_operator_match_is_neither_deleted_nor_written(loaded_simulator, clock):
    match = create_match(tournament=create_tournament(name="Dallas Open"), status=MatchStatus.LIVE)
    version = match.version

    loaded_simulator.load_fixtures()
    clock.advance_time(HEARTBEAT_INTERVAL)
    play_point_in_each_match(loaded_simulator, clock)

    assert load_match(match.id).version == version


def test_live_matches_get_points_in_rotation(loaded_simulator, clock):
    scores = get_live_scores()

    play_point_in_each_match(loaded_simulator, clock)

    assert list_unchanged_ids(scores) == []


def test_unplayable_score_does_not_block_other_matches(loaded_simulator, clock):
    match = find_match("jannik-sinner", MatchStatus.LIVE)
    changes = {"sets": [{"a": 6, "b": 6}], "gamePoints": {"a": "AD", "b": "40"}}
    loaded_simulator.client.update_match(match, changes)
    scores = get_live_scores()

    play_point_in_each_match(loaded_simulator, clock)

    assert list_unchanged_ids(scores) == [match.id]


def test_pause_sends_heartbeats_without_points(loaded_simulator, services_client, clock):
    scores = get_live_scores()
    services_client.post("/dev/simulator/pause")

    play_point_in_each_match(loaded_simulator, clock)
    clock.advance_time(HEARTBEAT_INTERVAL)
    loaded_simulator.run_step()

    assert get_live_scores() == scores
    assert {match.updated_at for match in find_matches(IS_LIVE)} == {clock.get_time()}


def test_changed_match_is_held_until_resume(loaded_simulator, services_client, clock):
    match = find_match("coco-gauff", MatchStatus.LIVE)
    services_client.patch(f"/dev/matches/{match.id}", json={"sets": [{"a": 5, "b": 2}]})
    scores = get_live_scores()

    play_point_in_each_match(loaded_simulator, clock)
    assert list_unchanged_ids(scores) == [match.id]

    services_client.post("/dev/simulator/resume")
    loaded_simulator.run_step()
    assert list_unchanged_ids(scores) == []


def test_due_match_starts_once_its_court_is_free(loaded_simulator, services_client, clock):
    first_match = find_match("benjamin-bonzi", MatchStatus.LIVE)
    next_match = find_match("alexander-blockx", MatchStatus.SCHEDULED)
    clock.advance_time(timedelta(hours=1))

    loaded_simulator.run_step()
    assert load_match(next_match.id).status is MatchStatus.SCHEDULED

    services_client.post(f"/dev/matches/{first_match.id}/finish", json={"winner": "a"})
    loaded_simulator.run_step()
    assert load_match(next_match.id).status is MatchStatus.LIVE


def test_semifinal_winners_are_scheduled_in_final(loaded_simulator, services_client):
    semifinal = find_match("coco-gauff", MatchStatus.LIVE)

    services_client.post(f"/dev/matches/{semifinal.id}/finish", json={"winner": "b"})

    final = find_match("elena-rybakina", MatchStatus.SCHEDULED)
    assert (final.round, final.seed_a, final.player_b_id) == (MatchRound.FINAL, 5, "iga-swiatek")


def test_league_matches_start_when_nothing_is_live(loaded_simulator, services_client):
    for match_id in get_live_scores():
        services_client.post(f"/dev/matches/{match_id}/finish", json={"winner": "a"})

    for _ in range(MIN_LIVE_MATCH_COUNT + 1):
        loaded_simulator.run_step()

    assert len(find_matches(IS_LIVE)) == MIN_LIVE_MATCH_COUNT
