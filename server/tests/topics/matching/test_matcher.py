import pytest

from changeover.catalog.records import read_topics
from changeover.topics.matching.matcher import annotate_article
from changeover.topics.matching.phrases import PhraseIndex
from changeover.topics.resolution import PlayerReference
from tests.support.catalog import annotate_with_catalog


def list_player_ids(title, excerpt=""):
    return [player.topic.id for player in annotate_with_catalog(title, excerpt).title.players]


def list_topic_ids(title):
    return annotate_with_catalog(title).list_topic_ids()


@pytest.fixture(scope="module")
def index_with_imported_player():
    topic = PlayerReference("Zoe Gauff").build_topic()
    topic.id = "zoe-gauff"
    return PhraseIndex([*read_topics(), topic])


@pytest.mark.parametrize(
    ("title", "expected_id"),
    [
        ("Iga Swiatek changes her racket", "iga-swiatek"),
        ("ŚWIĄTEK CHANGES HER RACKET", "iga-swiatek"),
        ("Inside Świątek’s off-season", "iga-swiatek"),
        ("A quiet week for I. Swiatek", "iga-swiatek"),
        ("Qinwen Zheng opens a school", "zheng-qinwen"),
        ("Zheng Qinwen opens a school", "zheng-qinwen"),
        ("A day with Carlitos", "carlos-alcaraz"),
        ("Auger Aliassime visits Togo", "felix-auger-aliassime"),
        ("A long road for de Minaur", "alex-de-minaur"),
    ],
)
def test_name_variant_matches_one_player(title, expected_id):
    assert list_player_ids(title) == [expected_id]


@pytest.mark.parametrize(
    "title",
    [
        "Every sinner has a future",
        "Toni Nadal publishes a book",
        "Rod Laver Arena gets new seats",
        "Keys to a better backhand",
        "A new stadium opens in Osaka",
        "Paul Annacone joins a new podcast",
        "Williams opens a restaurant",
    ],
)
def test_surname_without_evidence_matches_no_player(title):
    assert list_player_ids(title) == []


def test_word_surname_matches_next_to_match_verb():
    assert list_player_ids("Keys beats Osaka") == ["madison-keys", "naomi-osaka"]


def test_full_name_in_excerpt_resolves_shared_surname():
    player_ids = list_player_ids("Williams opens a restaurant", "Venus Williams cut the ribbon.")

    assert player_ids == ["venus-williams"]


def test_relative_in_excerpt_suppresses_surname():
    assert list_player_ids("Nadal publishes a book", "Toni Nadal wrote it last year.") == []


@pytest.mark.parametrize("name", ["US Open", "U.S. Open", "Flushing Meadows"])
def test_tournament_alias_matches(name):
    assert list_topic_ids(f"Tennis fans queue at {name}") == ["us-open"]


@pytest.mark.parametrize("title", ["Let us open the roof", "Madrid hosts a marathon"])
def test_ordinary_text_matches_no_tournament(title):
    assert list_topic_ids(title) == []


def test_acronym_matches_whole_words_only():
    topic = next(topic for topic in read_topics() if topic.id == "australian-open")
    topic.aliases = ["AO"]
    index = PhraseIndex([topic])

    titles = ["Tennis chaos at the AO", "TENNIS CHAOS IN BILBAO"]

    topic_ids = [annotate_article(title, "", index).list_topic_ids() for title in titles]
    assert topic_ids == [["australian-open"], []]


def test_players_add_their_tours():
    expected_ids = ["coco-gauff", "ben-shelton", "womens-tour", "mens-tour"]

    assert list_topic_ids("Gauff and Shelton visit a school") == expected_ids


@pytest.mark.parametrize(
    ("title", "expected_id"), [("Zoe Gauff qualifies", "zoe-gauff"), ("Gauff rests", "coco-gauff")]
)
def test_imported_player_matches_by_full_name_only(index_with_imported_player, title, expected_id):
    [player] = annotate_article(title, "", index_with_imported_player).title.players

    assert player.topic.id == expected_id
