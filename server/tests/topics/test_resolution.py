import pytest

from changeover.catalog.service import load_topics
from changeover.core.database import db
from changeover.core.errors import InvalidInputError
from changeover.core.schemas import MAX_SLUG_LENGTH
from changeover.topics.countries import convert_ioc_code
from changeover.topics.models import MENS_TOUR_TOPIC_ID, WOMENS_TOUR_TOPIC_ID, Surface
from changeover.topics.names import extract_surname
from changeover.topics.resolution import (
    PlayerReference,
    TournamentReference,
    resolve_players,
    resolve_tournaments,
)
from changeover.topics.search import search_topics
from tests.support.concurrency import run_concurrently


@pytest.fixture
def catalog(app):
    load_topics()


def resolve_player(*arguments):
    [topic] = resolve_players([PlayerReference(*arguments)]).values()
    return topic


def resolve_tournament(*arguments):
    [topic] = resolve_tournaments([TournamentReference(*arguments)]).values()
    return topic


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("IGA SWIATEK", "iga-swiatek"),
        ("Felix Auger Aliassime", "felix-auger-aliassime"),
        ("Xin Yu Wang", "wang-xinyu"),
        ("Christopher Oconnell", "christopher-o-connell"),
        ("Cerundolo, Juan Manuel", "juan-manuel-cerundolo"),
        ("Cori Gauff", "coco-gauff"),
        ("J. Sinner", "jannik-sinner"),
        ("De Minaur A.", "alex-de-minaur"),
        ("J.M. Cerundolo", "juan-manuel-cerundolo"),
        ("Q. Zheng", "zheng-qinwen"),
    ],
)
def test_name_variant_resolves_to_catalog_player(catalog, name, expected_id):
    assert resolve_player(name).id == expected_id


def test_ambiguous_initial_resolves_to_neither_player(catalog):
    assert resolve_player("X. Wang").id == "x-wang"


def test_unknown_player_is_created_outside_catalog(catalog):
    topic = resolve_player("Noor van Rijn", WOMENS_TOUR_TOPIC_ID, "NL")

    assert (topic.id, topic.short_name, topic.country) == ("noor-van-rijn", "van Rijn", "NL")
    assert (topic.tour_topic_id, topic.is_in_catalog) == (WOMENS_TOUR_TOPIC_ID, False)


def test_created_player_is_searchable(app):
    topic = resolve_player("Noor van Rijn")

    assert search_topics("rijn", limit=5) == [topic]


def test_variants_in_one_batch_create_one_player(app):
    names = ["Z. Marlow", "Zoë Marlow", "Marlow Zoe"]

    topics = resolve_players(map(PlayerReference, names))

    assert {topic.id for topic in topics.values()} == {"zoe-marlow"}


def test_namesakes_on_different_tours_get_different_ids(catalog):
    name = "Alexis Montgomery-Featherstonehaugh the Younger"
    tour_ids = (MENS_TOUR_TOPIC_ID, WOMENS_TOUR_TOPIC_ID)

    topic_ids = {resolve_player(name, tour_id).id for tour_id in tour_ids}

    assert len(topic_ids) == 2
    assert max(map(len, topic_ids)) <= MAX_SLUG_LENGTH


def test_concurrent_batches_create_one_player(app):
    def resolve_and_commit():
        topic_id = resolve_player("Zoe Marlow").id
        db.session.commit()
        return topic_id

    assert run_concurrently(app, [resolve_and_commit] * 3) == ["zoe-marlow"] * 3


def test_name_without_letters_is_rejected(app):
    with pytest.raises(InvalidInputError):
        resolve_player("?")


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [("Roland Garros", "roland-garros"), ("Us Open", "us-open"), ("Rome", "italian-open")],
)
def test_name_variant_resolves_to_catalog_tournament(catalog, name, expected_id):
    assert resolve_tournament(name).id == expected_id


def test_unknown_tournament_is_created_with_its_surface(app):
    topic = resolve_tournament("Harbour Classic", Surface.GRASS)

    assert (topic.id, topic.surface) == ("harbour-classic", Surface.GRASS)


@pytest.mark.parametrize("name", ["Zoe Marlow", "Marlow, Zoe", "Marlow Z.", "Z. Marlow", "Marlow"])
def test_surname_is_extracted(name):
    assert extract_surname(name) == "Marlow"


@pytest.mark.parametrize(("ioc_code", "expected"), [("GER", "DE"), ("sui", "CH"), ("UNK", None)])
def test_ioc_code_is_converted(ioc_code, expected):
    assert convert_ioc_code(ioc_code) == expected
