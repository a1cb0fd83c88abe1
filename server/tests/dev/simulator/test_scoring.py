import random

import pytest

from changeover.scores.enums import MatchStatus, ScoringFormat, Side
from changeover.scores.rules.formats import RULES_BY_FORMAT
from changeover.scores.rules.notation import parse_game_points, parse_score
from changeover.scores.rules.score import Score
from changeover.scores.rules.score_validation import validate_score
from dev.simulator.scoring import award_point

STANDARD_RULES = RULES_BY_FORMAT[ScoringFormat.STANDARD]


def build_score(sets, points):
    return Score(MatchStatus.LIVE, parse_score(sets).sets, parse_game_points(points), Side.A)


def award_points(score, sides):
    for side in sides:
        score = award_point(score, Side(side), 3, STANDARD_RULES)
    return score


@pytest.mark.parametrize(
    ("scoring_format", "sets", "points", "expected_sets", "expected_points"),
    [
        ("standard", "0-0", "30-15", "0-0", ("40", "15")),
        ("standard", "0-0", "40-40", "0-0", ("AD", "40")),
        ("standard", "0-0", "40-AD", "0-0", ("40", "40")),
        ("standard", "5-5", "AD-40", "6-5", ("0", "0")),
        ("standard", "6-5", "40-0", "7-5 0-0", ("0", "0")),
        ("standard", "6-4", "0-0", "6-4 0-0", ("15", "0")),
        ("standard", "6-6", "6-6", "6-6", ("7", "6")),
        ("standard", "6-6", "7-6", "7-6(6) 0-0", ("0", "0")),
        ("standard", "6-0 0-6 6-6", "6-2", "6-0 0-6 7-6(2)", None),
        ("grand_slam", "6-0 0-6 6-6", "6-2", "6-0 0-6 6-6", ("7", "2")),
        ("no_ad_match_tiebreak", "0-0", "40-40", "1-0", ("0", "0")),
        ("no_ad_match_tiebreak", "6-0 0-6 0-0", "9-8", "6-0 0-6 [10-8]", None),
    ],
)
def test_point_advances_score(scoring_format, sets, points, expected_sets, expected_points):
    score = award_point(build_score(sets, points), Side.A, 3, RULES_BY_FORMAT[scoring_format])

    assert (score.sets, score.game_points) == (parse_score(expected_sets).sets, expected_points)


def test_server_changes_after_game():
    assert award_points(build_score("0-0", "0-0"), "bbbb").server is Side.B


def test_tiebreak_server_changes_after_odd_points():
    score = build_score("6-6", "0-0")

    servers = [award_points(score, "a" * point_count).server for point_count in range(7)]

    assert "".join(servers) == "abbaabb"


@pytest.mark.parametrize("lost_count", range(6))
def test_first_server_of_tiebreak_receives_in_next_set(lost_count):
    assert award_points(build_score("6-6", "0-0"), "b" * lost_count + "a" * 7).server is Side.B


@pytest.mark.parametrize("scoring_format", ScoringFormat)
def test_every_score_of_random_matches_is_valid(scoring_format):
    best_of = 5 if scoring_format is ScoringFormat.GRAND_SLAM else 3
    generator = random.Random(0)
    for _ in range(20):
        score = Score()
        while score.status is not MatchStatus.FINISHED:
            side = generator.choice([Side.A, Side.B])
            score = award_point(score, side, best_of, RULES_BY_FORMAT[scoring_format])
            assert validate_score(score, best_of) == score
