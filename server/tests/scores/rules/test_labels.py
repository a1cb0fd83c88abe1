from dataclasses import astuple

import pytest

from changeover.scores.rules.formats import RULES_BY_FORMAT
from changeover.scores.rules.labels import find_point_label
from tests.factories.scores import build_score


@pytest.mark.parametrize(
    ("scoring_format", "sets", "points", "expected_label"),
    [
        ("standard", "2-2", "40-15", None),
        ("standard", "2-2", "40-40", None),
        ("standard", "2-2", "40-AD", ("break_point", "b", True)),
        ("standard", "5-4", "40-0", ("set_point", "a", False)),
        ("standard", "6-5", "0-40", ("break_point", "b", True)),
        ("standard", "4-6 5-6", "30-40", ("match_point", "b", True)),
        ("standard", "6-6", "5-6", ("set_point", "b", False)),
        ("standard", "6-6", "6-6", None),
        ("standard", "6-4 4-6 6-6", "6-5", ("match_point", "a", False)),
        ("grand_slam", "6-4 4-6 6-6", "6-5", None),
        ("grand_slam", "6-4 4-6 6-6", "9-5", ("match_point", "a", False)),
        ("advantage_final_set", "6-4 4-6 6-6", "0-40", ("break_point", "b", True)),
        ("no_ad_match_tiebreak", "2-2", "40-40", ("break_point", "b", True)),
        ("no_ad_match_tiebreak", "6-4 4-6 0-0", "8-9", ("match_point", "b", False)),
        ("short_sets", "3-1", "40-30", ("set_point", "a", False)),
    ],
)
def test_label_while_side_a_serves(scoring_format, sets, points, expected_label):
    score = build_score("live", sets, points, server="a")

    label = find_point_label(score, 3, RULES_BY_FORMAT[scoring_format])

    assert (label and astuple(label)) == expected_label


def test_suspended_match_has_no_label():
    score = build_score("suspended", "2-2", "0-40", server="a")

    assert find_point_label(score, 3, RULES_BY_FORMAT["standard"]) is None
