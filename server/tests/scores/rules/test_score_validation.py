import pytest

from changeover.core.errors import InvalidInputError
from changeover.scores.rules.score_validation import validate_score
from tests.factories.scores import build_score


@pytest.mark.parametrize(
    ("sets", "best_of"),
    [
        ("6-7(4) 7-5 7-6", 3),
        ("2-6 6-4 [11-9]", 3),
        ("2-6 6-4 1-0(4)", 3),
        ("6-4 3-6 6-7(7) 7-6(3) 70-68", 5),
        ("6-4 3-6 13-12(3)", 3),
        ("4-3(4) 4-2 4-1", 5),
        ("8-3", 1),
    ],
)
def test_real_result_is_accepted(sets, best_of):
    assert validate_score(build_score("finished", sets), best_of).winner == "a"


@pytest.mark.parametrize(
    ("sets", "points"),
    [
        ("", "15-0"),
        ("5-5", "AD-40"),
        ("6-6", "12-11"),
        ("6-4 4-6 0-0", "9-3"),
        ("6-4 4-6 7-6", "0-0"),
    ],
)
def test_real_live_score_is_accepted(sets, points):
    score = build_score("live", sets, points)

    assert validate_score(score, 3) == score


@pytest.mark.parametrize(
    ("status", "sets", "expected_set_count"),
    [("retired", "2-6 1-3", 2), ("retired", "6-4 0-0", 1), ("walkover", "0-0", 0)],
)
def test_incomplete_result_keeps_only_played_sets(status, sets, expected_set_count):
    assert len(validate_score(build_score(status, sets, winner="a"), 3).sets) == expected_set_count


@pytest.mark.parametrize(
    ("score", "expected_field"),
    [
        (build_score("finished", "6-0 1-0"), "sets"),
        (build_score("finished", "6-5 6-0"), "sets"),
        (build_score("finished", "6-0 4-1"), "sets"),
        (build_score("finished", "6-0 6-0 6-0"), "sets"),
        (build_score("finished", "6-4(3) 6-0"), "sets"),
        (build_score("finished", "6-0 6-0", winner="b"), "winner"),
        (build_score("retired", "6-0 6-0", winner="a"), "sets"),
        (build_score("retired", "3-0"), "winner"),
        (build_score("walkover", "6-1", winner="a"), "sets"),
        (build_score("live", "6-0 6-0 1-0"), "sets"),
        (build_score("live", "3-2", winner="a"), "winner"),
        (build_score("live", "3-2", "5-4"), "gamePoints"),
        (build_score("live", "3-2", "AD-30"), "gamePoints"),
        (build_score("scheduled", "3-2"), "status"),
    ],
)
def test_impossible_score_names_its_field(score, expected_field):
    with pytest.raises(InvalidInputError) as error:
        validate_score(score, 3)

    assert error.value.field == expected_field
