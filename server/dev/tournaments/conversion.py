"""Converts fixture records and scores to the request bodies of the operator API."""

import uuid
from datetime import datetime, timedelta

from changeover.scores.enums import (
    FINAL_STATUSES,
    IN_PLAY_STATUSES,
    MatchStatus,
    Side,
    StartTimeType,
)
from changeover.scores.operator_api.schemas import TournamentRequest
from changeover.scores.rules.notation import parse_game_points, parse_score
from changeover.scores.rules.score import Score
from dev.tournaments.records import FixtureMatch, FixtureTournament, read_players

JsonBody = dict[str, object]

PARTNER_SEPARATOR = "/"
GAME_DURATION = timedelta(minutes=4)
START_TIME_STEP_MINUTES = 15
MAX_NOT_BEFORE_HOURS = 6
MIN_DATE_ONLY_HOURS = 48


def build_tournament_request(tournament: FixtureTournament, now: datetime) -> TournamentRequest:
    return TournamentRequest(
        **tournament.model_dump(exclude={"key", "start_day", "end_day"}),
        start_date=now.date() + timedelta(days=tournament.start_day),
        end_date=now.date() + timedelta(days=tournament.end_day),
    )


def build_match_body(tournament_id: uuid.UUID, match: FixtureMatch, now: datetime) -> JsonBody:
    score = build_score(match)
    start_time = build_start_time(match, now)
    finished_at = start_time + score.game_count * GAME_DURATION
    return {
        "tournamentId": str(tournament_id),
        "eventType": match.event_type,
        "round": match.round,
        "drawIndex": match.draw_index,
        "sideA": build_side_body(match.side_a, match.seed_a),
        "sideB": build_side_body(match.side_b, match.seed_b),
        "court": match.court,
        "statusNote": match.status_note,
        "startTime": start_time.isoformat(),
        "startTimeType": get_start_time_type(match),
        "finishedAt": finished_at.isoformat() if match.status in FINAL_STATUSES else None,
        **build_score_body(score),
    }


def build_score(match: FixtureMatch) -> Score:
    if match.status in IN_PLAY_STATUSES:
        sets = parse_score(match.score or "0-0").sets
        return Score(match.status, sets, parse_game_points(match.game_points), server=Side.A)
    return Score(match.status, parse_score(match.score).sets, winner=match.winner)


def build_score_body(score: Score) -> JsonBody:
    return {
        "status": score.status,
        "sets": [set_score._asdict() for set_score in score.sets],
        "gamePoints": score.game_points._asdict() if score.game_points else None,
        "server": score.server,
        "winner": score.winner,
    }


def build_side_body(side: str, seed: int | None) -> JsonBody:
    fixture_players = read_players()
    players = [
        {"name": name, "country": player.country if (player := fixture_players.get(name)) else None}
        for name in map(str.strip, side.split(PARTNER_SEPARATOR))
    ]
    return {"players": players, "seed": seed}


def build_start_time(match: FixtureMatch, now: datetime) -> datetime:
    """Round down as an order of play does, unless the match starts now."""
    if match.start_hour == 0:
        return now
    time = now + timedelta(hours=match.start_hour)
    minute = time.minute - time.minute % START_TIME_STEP_MINUTES
    return time.replace(minute=minute, second=0, microsecond=0)


def get_start_time_type(match: FixtureMatch) -> StartTimeType:
    if match.start_hour >= MIN_DATE_ONLY_HOURS:
        return StartTimeType.DATE_ONLY
    if match.status is MatchStatus.SCHEDULED and match.start_hour <= MAX_NOT_BEFORE_HOURS:
        return StartTimeType.NOT_BEFORE
    return StartTimeType.EXACT
