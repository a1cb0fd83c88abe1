"""What a score row shows beyond the numbers: won sets, and break, set and match points."""

from dataclasses import dataclass, replace

from changeover.scores.enums import MatchStatus, PointLabelType, Side
from changeover.scores.rules.formats import FormatRules
from changeover.scores.rules.score import GAME_POINT_VALUES, GamePoints, Score, count_sets_to_win

POINTS_TO_WIN_GAME = 4


@dataclass(frozen=True)
class PointLabel:
    type: PointLabelType
    side: Side
    is_break_point: bool


def list_set_winners(score: Score, best_of: int, rules: FormatRules) -> list[Side]:
    """Return one side per set, with Side.NONE for a set that is not complete."""
    winners = [set_score.leader for set_score in score.sets]
    if winners and score.status is not MatchStatus.FINISHED:
        a, b, _ = score.sets[-1]
        if len(winners) == best_of or not rules.regular_set.is_set_won(max(a, b), min(a, b)):
            winners[-1] = Side.NONE
    return winners


def find_point_label(score: Score, best_of: int, rules: FormatRules) -> PointLabel | None:
    """Return the most important thing that a side gains by winning the next point."""
    if score.status is not MatchStatus.LIVE:
        return None
    labels = [
        replace(label, side=side)
        for side, side_score in ((Side.A, score), (Side.B, score.swap_sides()))
        if (label := find_side_a_label(side_score, best_of, rules))
    ]
    return max(labels, key=lambda label: list(PointLabelType).index(label.type), default=None)


def find_side_a_label(score: Score, best_of: int, rules: FormatRules) -> PointLabel | None:
    if score.game_points is None:
        return None
    games, opponent_games = score.sets[-1][:2] if score.sets else (0, 0)
    set_rules = rules.deciding_set if len(score.sets) == best_of else rules.regular_set
    if games == opponent_games == set_rules.tiebreak_games:
        is_set_point = has_tiebreak_point(score.game_points, set_rules.tiebreak_points)
        is_break_point = False
    else:
        is_game_point = has_game_point(score.game_points, rules.is_no_ad)
        is_set_point = is_game_point and set_rules.is_set_won_by_margin(games + 1, opponent_games)
        is_break_point = is_game_point and score.server is Side.B

    if not is_set_point:
        return PointLabel(PointLabelType.BREAK_POINT, Side.A, True) if is_break_point else None
    won_set_count = sum(set_score.leader is Side.A for set_score in score.sets[:-1])
    is_match_point = won_set_count + 1 == count_sets_to_win(best_of)
    label_type = PointLabelType.MATCH_POINT if is_match_point else PointLabelType.SET_POINT
    return PointLabel(label_type, Side.A, is_break_point)


def has_game_point(points: GamePoints, is_no_ad: bool) -> bool:
    if not set(points) <= set(GAME_POINT_VALUES):
        return False
    if is_no_ad and points == ("40", "40"):
        return True
    point_count, opponent_count = map(GAME_POINT_VALUES.index, points)
    return is_one_point_from_win(point_count, opponent_count, POINTS_TO_WIN_GAME)


def has_tiebreak_point(points: GamePoints, points_to_win: int) -> bool:
    if not (points.a.isdigit() and points.b.isdigit()):
        return False
    return is_one_point_from_win(int(points.a), int(points.b), points_to_win)


def is_one_point_from_win(point_count: int, opponent_count: int, points_to_win: int) -> bool:
    return point_count + 1 == max(points_to_win, opponent_count + 2)
