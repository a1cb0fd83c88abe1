import contextlib

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from changeover.scores.enums import MatchStatus, Side
from changeover.scores.rules.notation import ParsedScore, format_sets, parse_score
from changeover.scores.rules.score import Score, SetScore
from changeover.scores.rules.score_validation import validate_score

PROPERTY_SEED = 2027
property_settings = settings(database=None, deadline=None)

counts = st.integers(0, 99)
any_sets = st.lists(st.builds(SetScore, counts, counts, st.none() | counts), max_size=5).map(tuple)
won_sets = st.one_of(
    st.integers(0, 4).map(lambda games: SetScore(6, games)),
    st.integers(5, 68).map(lambda games: SetScore(games + 2, games)),
    st.integers(0, 20).map(lambda points: SetScore(7, 6, points)),
)
lost_sets = won_sets.map(lambda item: SetScore(item.b, item.a, item.tiebreak))


@st.composite
def generate_five_set_win(draw):
    earlier_sets = [draw(won_sets), draw(won_sets), *draw(st.lists(lost_sets, max_size=2))]
    return (*draw(st.permutations(earlier_sets)), draw(won_sets))


@pytest.mark.parametrize(
    ("text", "expected_sets"),
    [
        ("6-7(4) 6-3", ((6, 7, 4), (6, 3, None))),
        ("6-7 (0), 6–3.", ((6, 7, 0), (6, 3, None))),
        ("7-6(13-11)", ((7, 6, 11),)),
        ("7- 6(4) [10-8]", ((7, 6, 4), (10, 8, None))),
        ("7:6 (7:4), 6:3", ((7, 6, 4), (6, 3, None))),
        ("7/6(4) 6/3", ((7, 6, 4), (6, 3, None))),
        ("", ()),
    ],
)
def test_sets_are_parsed(text, expected_sets):
    assert parse_score(text) == ParsedScore(expected_sets)


@pytest.mark.parametrize(
    ("text", "expected_status", "expected_note"),
    [
        ("6-2 3-0 RET", "retired", None),
        ("2-1 rtd.", "retired", None),
        ("6–2, 3–0 (ret.)", "retired", None),
        ("W/O", "walkover", None),
        ("6-5 Def.", "retired", "Default"),
        ("DEF", "walkover", "Default"),
    ],
)
def test_suffix_sets_the_status(text, expected_status, expected_note):
    score = parse_score(text)

    assert (score.status, score.status_note) == (expected_status, expected_note)


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("6-1 2-0 ABD", "abandoned"),
        ("6-1 6-?", "unknown"),
        ("4-Jun", "spreadsheet"),
        ("6-1-6-4", "expected a set"),
        ("6/4/2027", "expected a set"),
        ("06:04:00", "expected a set"),
        ("6-16-4", "expected a set"),
        ("6-0 " * 30, "max_length"),
    ],
)
def test_invalid_text_is_rejected_with_its_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_score(text)


@seed(PROPERTY_SEED)
@property_settings
@given(any_sets, st.sampled_from([" ", ", ", ";"]), st.sampled_from(["-", "–", " - "]))
def test_formatted_sets_round_trip_in_any_punctuation(sets, separator, dash):
    text = format_sets(sets).replace(" ", separator).replace("–", dash)

    assert parse_score(text).sets == sets


@seed(PROPERTY_SEED)
@property_settings
@given(any_sets.filter(len), st.integers(0, 40), st.sampled_from("0-()[] ?xR."))
def test_inserted_character_never_drops_a_set_silently(sets, index, character):
    text = format_sets(sets)

    with contextlib.suppress(ValueError):
        assert len(parse_score(text[:index] + character + text[index:]).sets) == len(sets)


@seed(PROPERTY_SEED)
@property_settings
@given(generate_five_set_win())
def test_notation_of_a_completed_match_gives_its_winner(sets):
    score = Score(MatchStatus.FINISHED, parse_score(format_sets(sets)).sets)

    assert validate_score(score, 5).winner is Side.A
    assert validate_score(score.swap_sides(), 5).winner is Side.B
