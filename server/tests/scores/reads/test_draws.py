import uuid

from tests.factories.scores import create_match


def get_draw(client, tournament):
    return client.get(f"/tournaments/{tournament.id}/draw?eventType=mens_singles").json


def create_round(match_round, *pairings, **overrides):
    """Each pairing is two one-letter player names, the winner first."""
    for winner, loser in pairings:
        create_match(winner, loser, round=match_round, status="finished", **overrides)


def get_pairings(draw):
    return {
        item["round"]: [match and match["playerA"] + match["playerB"] for match in item["slots"]]
        for item in draw["rounds"]
    }


def test_bracket_is_derived_from_results(client, tournament):
    create_round("QF", "AB", "CD", "EF", "GH")
    create_round("SF", "GA", "CE")
    create_round("F", "GC")

    draw = get_draw(client, tournament)

    assert get_pairings(draw) == {"QF": ["GH", "AB", "CD", "EF"], "SF": ["GA", "CE"], "F": ["GC"]}
    assert not draw["isProvisional"]


def test_draw_index_determines_the_slots_of_linked_matches(client, tournament):
    create_round("QF", "AB", draw_index=3)
    create_round("QF", "CD")
    create_round("SF", "AC")

    pairings = get_pairings(get_draw(client, tournament))

    assert pairings == {"QF": [None, None, "CD", "AB"], "SF": [None, "AC"], "F": [None]}


def test_unlinked_match_does_not_fill_the_slot_of_a_bye(client, tournament):
    create_round("QF", "BC", "DE")
    create_round("SF", "AB")

    draw = get_draw(client, tournament)

    assert get_pairings(draw)["QF"] == [None, "BC", "DE", None]
    assert draw["isProvisional"]


def test_duplicate_draw_index_loses_no_match(client, tournament):
    create_round("SF", "AB", "CD", draw_index=1)

    assert get_pairings(get_draw(client, tournament))["SF"] == ["CD", "AB"]


def test_round_with_too_many_matches_loses_no_match(client, tournament):
    create_round("SF", "CE")
    create_round("F", "AB", "CD")

    assert get_pairings(get_draw(client, tournament)) == {"SF": ["CE", None], "F": ["AB", "CD"]}


def test_draw_omits_qualifying_and_other_events(client, tournament):
    create_round("Q1", "AB")
    create_round("F", "CD", event_type="womens_singles")

    assert get_draw(client, tournament)["rounds"] == []


def test_unknown_tournament_gets_404(client):
    assert client.get(f"/tournaments/{uuid.uuid4()}/draw?eventType=mens_singles").status_code == 404
