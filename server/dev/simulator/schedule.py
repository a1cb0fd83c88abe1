"""Decides which matches follow those of the fixture dataset."""

import itertools
import random
from collections.abc import Sequence

from changeover.scores.enums import IN_PLAY_STATUSES, MatchEventType, MatchRound, MatchStatus, Side
from changeover.scores.models import Match
from changeover.scores.rules.rounds import NEXT_ROUNDS
from dev.tournaments.conversion import PARTNER_SEPARATOR
from dev.tournaments.records import FixtureMatch, build_tournament_id, read_players
from dev.tournaments.storage import find_matches

LEAGUE_ID = build_tournament_id("harbour-league")
HOURS_BETWEEN_ROUNDS = 24


def is_court_free(match: Match, live_matches: Sequence[Match]) -> bool:
    occupied_courts = {(other.tournament_id, other.court) for other in live_matches if other.court}
    return (match.tournament_id, match.court) not in occupied_courts


def plan_next_round_match(match: Match) -> FixtureMatch | None:
    """Pair the winner of `match` with the winner of the adjacent match, if both are known."""
    if match.draw_index is None or match.round not in NEXT_ROUNDS:
        return None
    draw_index = match.draw_index // 2
    results = find_matches(
        Match.tournament_id == match.tournament_id,
        Match.event_type == match.event_type,
        Match.round == match.round,
        Match.draw_index // 2 == draw_index,
        Match.winner != Side.NONE,
    )
    if len(results) != 2:
        return None
    results = sorted(results, key=lambda result: result.draw_index or 0)
    (side_a, seed_a), (side_b, seed_b) = map(get_winning_side, results)
    return FixtureMatch(
        event_type=match.event_type,
        round=NEXT_ROUNDS[match.round],
        draw_index=draw_index,
        side_a=side_a,
        seed_a=seed_a,
        side_b=side_b,
        seed_b=seed_b,
        status=MatchStatus.SCHEDULED,
        start_hour=HOURS_BETWEEN_ROUNDS,
        court=results[-1].court,
    )


def get_winning_side(match: Match) -> tuple[str, int | None]:
    """Return the winners' names and seed."""
    is_side_a = match.winner is Side.A
    players = match.players_a if is_side_a else match.players_b
    names = PARTNER_SEPARATOR.join(player.name for player in players)
    return names, match.seed_a if is_side_a else match.seed_b


def plan_league_match(generator: random.Random) -> FixtureMatch | None:
    """Pair two league players who have not met and are not playing."""
    matches = find_matches(Match.tournament_id == LEAGUE_ID)
    pairs = {frozenset((match.player_a.name, match.player_b.name)): match for match in matches}
    busy_names = {
        name for pair, match in pairs.items() if match.status in IN_PLAY_STATUSES for name in pair
    }
    names = [
        name
        for name, player in read_players().items()
        if player.is_league_player and name not in busy_names
    ]
    new_pairs = [pair for pair in itertools.combinations(names, 2) if frozenset(pair) not in pairs]
    if not new_pairs:
        return None
    side_a, side_b = generator.choice(new_pairs)
    return FixtureMatch(
        event_type=MatchEventType.WOMENS_SINGLES,
        round=MatchRound.ROUND_ROBIN,
        side_a=side_a,
        side_b=side_b,
        status=MatchStatus.LIVE,
    )
