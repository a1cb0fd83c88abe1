"""What each scoring format means, and which one a match has by default."""

from dataclasses import dataclass

from changeover.scores.enums import MatchEventType, MatchRound, ScoringFormat, TournamentCategory

STANDARD_SET_GAMES = 6
SHORT_SET_GAMES = 4
TIEBREAK_POINTS = 7
LONG_TIEBREAK_POINTS = 10
QUALIFYING_ROUNDS = (
    MatchRound.QUALIFYING_1,
    MatchRound.QUALIFYING_2,
    MatchRound.QUALIFYING_3,
    MatchRound.QUALIFYING_4,
)


@dataclass(frozen=True)
class SetRules:
    games_to_win: int = STANDARD_SET_GAMES
    # The games of each side at which the tiebreak starts; None in an advantage set.
    tiebreak_games: int | None = STANDARD_SET_GAMES
    tiebreak_points: int = TIEBREAK_POINTS

    def is_set_won(self, games: int, opponent_games: int) -> bool:
        if opponent_games == self.tiebreak_games and games == opponent_games + 1:
            return True
        return self.is_set_won_by_margin(games, opponent_games)

    def is_set_won_by_margin(self, games: int, opponent_games: int) -> bool:
        return games >= self.games_to_win and games - opponent_games >= 2


STANDARD_SET = SetRules()
SHORT_SET = SetRules(games_to_win=SHORT_SET_GAMES, tiebreak_games=SHORT_SET_GAMES - 1)
MATCH_TIEBREAK = SetRules(tiebreak_games=0, tiebreak_points=LONG_TIEBREAK_POINTS)


@dataclass(frozen=True)
class FormatRules:
    regular_set: SetRules = STANDARD_SET
    deciding_set: SetRules = STANDARD_SET
    is_no_ad: bool = False


RULES_BY_FORMAT = {
    ScoringFormat.STANDARD: FormatRules(),
    ScoringFormat.GRAND_SLAM: FormatRules(
        deciding_set=SetRules(tiebreak_points=LONG_TIEBREAK_POINTS)
    ),
    ScoringFormat.ADVANTAGE_FINAL_SET: FormatRules(deciding_set=SetRules(tiebreak_games=None)),
    ScoringFormat.MATCH_TIEBREAK: FormatRules(deciding_set=MATCH_TIEBREAK),
    ScoringFormat.NO_AD_MATCH_TIEBREAK: FormatRules(deciding_set=MATCH_TIEBREAK, is_no_ad=True),
    ScoringFormat.SHORT_SETS: FormatRules(SHORT_SET, SHORT_SET, is_no_ad=True),
}


def get_default_format(category: TournamentCategory, event_type: MatchEventType) -> ScoringFormat:
    if category is TournamentCategory.GRAND_SLAM and event_type is not MatchEventType.MIXED_DOUBLES:
        return ScoringFormat.GRAND_SLAM
    if event_type.is_singles or category is TournamentCategory.TEAM:
        return ScoringFormat.STANDARD
    return ScoringFormat.NO_AD_MATCH_TIEBREAK


def get_default_best_of(
    category: TournamentCategory, event_type: MatchEventType, match_round: MatchRound
) -> int:
    is_best_of_five = (
        category is TournamentCategory.GRAND_SLAM
        and event_type is MatchEventType.MENS_SINGLES
        and match_round not in QUALIFYING_ROUNDS
    )
    return 5 if is_best_of_five else 3
