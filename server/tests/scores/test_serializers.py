from changeover.scores.serializers import serialize_match
from tests.factories.scores import create_match


def test_doubles_match_lists_both_players_of_a_side(app):
    match = create_match("Ana Ruiz / Mia Holt", "Eva Lind / Ida Roth", event_type="womens_doubles")

    record = serialize_match(match)

    assert record.player_a == "Ana Ruiz / Mia Holt"
    assert [player.topic_id for player in record.side_b.players] == ["eva-lind", "ida-roth"]


def test_topic_ids_cover_players_tournament_and_tour(app):
    record = serialize_match(create_match("Tom Berg", "Leo Marsh"))

    assert record.topic_ids == ["tom-berg", "leo-marsh", "australian-open", "mens-tour"]


def test_live_match_has_point_label_and_set_winners(app):
    match = create_match(
        status="live", sets=[(7, 6, 5), (2, 2)], game_points=("30", "40"), server="a"
    )

    record = serialize_match(match).model_dump(mode="json", by_alias=True)

    assert record["pointLabel"] == {"type": "break_point", "side": "b", "isBreakPoint": True}
    assert record["setWinners"] == ["a", "none"]
