import pytest

from changeover.topics.models import TopicType
from tests.factories.articles import create_article, create_video
from tests.factories.topics import create_topic
from tests.support.feed import build_filter_headers, create_blocked_articles, list_titles


def search_content(client, text, headers=None, **query):
    response = client.get("/search", query_string={"q": text, **query}, headers=headers)
    assert response.status_code == 200, response.json
    return response.json


def search_titles(client, text, **query):
    return list_titles(search_content(client, text, **query)["articles"])


def test_results_are_grouped_by_type(client):
    create_article("Madrid draw is out")
    create_video("Madrid highlights")
    create_topic("Madison Keys")
    create_topic("Madrid Open", TopicType.TOURNAMENT)

    results = search_content(client, "mad")

    assert list_titles(results["articles"]) == ["Madrid draw is out"]
    assert list_titles(results["videos"]) == ["Madrid highlights"]
    assert [topic["name"] for topic in results["players"]] == ["Madison Keys"]
    assert [topic["name"] for topic in results["tournaments"]] == ["Madrid Open"]


@pytest.mark.parametrize(
    "spellings",
    [("Świątek", "Swiatek"), ("Đoković", "Djokovic"), ("Łukasz", "Lukasz"), ("Møller", "MOLLER")],
)
def test_accents_are_ignored_in_both_directions(client, spellings):
    for spelling in spellings:
        create_article(spelling)

    for spelling in spellings:
        assert set(search_titles(client, spelling)) == set(spellings)


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("Sinner reaches the final", "sinner fin"),
        ("Sinner reaches the final", "final s"),
        ("O’Connell’s comeback", "o'connell"),
        ("Auger-Aliassime advances", "auger alia"),
        ("Errani/Paolini win 6-4", "paolini 6-4"),
        ("Sinner reaches the final", "(sinner) & !final:*"),
    ],
)
def test_text_matches_title(client, title, text):
    create_article(title)

    assert search_titles(client, text) == [title]


def test_every_word_is_required(client):
    create_article("Sinner reaches the final")

    assert search_titles(client, "sinner injury") == []


@pytest.mark.parametrize("text", ["", " ", "'", "\\", ":*", "& | ! <-> ( )", "%_", "🎾", "ﷺ" * 200])
def test_text_without_matching_word_finds_nothing(client, text):
    create_article("Sinner reaches the final")
    create_topic("Jannik Sinner")

    results = search_content(client, text)

    assert results == {"articles": [], "videos": [], "players": [], "tournaments": []}


@pytest.mark.parametrize("query", [{}, {"q": "a" * 201}, {"q": "a\x00"}])
def test_invalid_text_is_rejected(client, query):
    response = client.get("/search", query_string=query)

    assert (response.status_code, response.json["field"]) == (422, "q")


def test_title_matches_come_first_then_newest(client):
    create_article("Day five report", excerpt="Gauff also won.")
    create_article("Gauff arrives", age_hours=9)
    create_article("Gauff wins", age_hours=3)

    assert search_titles(client, "gauff") == ["Gauff wins", "Gauff arrives", "Day five report"]


def test_cluster_appears_once_with_its_counts(client):
    create_article("Gauff wins", cluster_id=create_article("Gauff advances").cluster_id)

    [item] = search_content(client, "gauff")["articles"]

    assert item["sourceCount"] == 2


def test_limit_bounds_results(client):
    create_article("Gauff arrives", age_hours=1)
    create_article("Gauff wins")

    assert search_titles(client, "gauff", limit=1) == ["Gauff wins"]


def test_reworded_title_is_searchable(client):
    article = create_article("Gauff arrives")

    article.title = "Gauff withdraws"

    assert search_titles(client, "withdraws") == ["Gauff withdraws"]


@pytest.mark.parametrize(("kind", "group"), [("article", "articles"), ("video", "videos")])
def test_blocked_source_and_topic_never_appear(client, kind, group):
    create_article("Final preview", kind=kind)
    headers = create_blocked_articles("Final report", kind=kind)

    assert list_titles(search_content(client, "final", headers)[group]) == ["Final preview"]


def test_blocked_player_is_not_listed(client):
    headers = build_filter_headers(blocked_topics=[create_topic("Coco Gauff").id])

    assert search_content(client, "gauff", headers)["players"] == []


def test_older_matches_fill_the_candidates_after_recent_ones(client):
    for age_days in (30, 0, 3):
        create_article(f"Roof {age_days}", age_hours=24 * age_days)

    assert search_titles(client, "roof") == ["Roof 0", "Roof 3", "Roof 30"]
