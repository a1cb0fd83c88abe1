import pytest

from changeover.scores.schemas import MatchPlayerSchema
from changeover.widget.formatting import format_flag, format_names


def build_player(name="Sara Errani", short_name="Errani", country=None):
    return MatchPlayerSchema(topic_id="player", name=name, short_name=short_name, country=country)


@pytest.mark.parametrize(
    ("name", "short_name", "expected"),
    [
        ("Alex de Minaur", "de Minaur", "A. de Minaur"),
        ("Zheng Qinwen", "Zheng", "Q. Zheng"),
        ("Qualifier", "Qualifier", "Qualifier"),
    ],
)
def test_singles_name_is_initial_and_surname(name, short_name, expected):
    assert format_names([build_player(name, short_name)]) == expected


def test_doubles_name_is_both_surnames():
    players = [build_player(), build_player("Jasmine Paolini", "Paolini")]

    assert format_names(players) == "Errani / Paolini"


@pytest.mark.parametrize(
    ("countries", "expected"), [(["IT", "IT"], "🇮🇹"), (["IT", "ES"], None), ([None], None)]
)
def test_flag_requires_one_shared_country(countries, expected):
    assert format_flag([build_player(country=country) for country in countries]) == expected
