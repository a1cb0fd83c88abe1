import pytest

from tests.factories.scores import create_match, create_tournament
from tests.support.query_counts import count_queries


@pytest.mark.parametrize(
    "path",
    [
        "/scores",
        "/scores?view=results",
        "/scores/featured",
        "/matches/{match.id}",
        "/topics/carlos-alcaraz/matches",
        "/topics/australian-open/edition",
        "/tournaments/{match.tournament_id}/draw?eventType=mens_singles",
    ],
)
def test_query_count_does_not_depend_on_match_count(client, tournament, path):
    url = path.format(match=create_match(status="live", round="F"))
    expected_count = count_queries(lambda: client.get(url))
    for index in range(3):
        create_match(f"Player {index}", status="finished", tournament=tournament)
        create_match(f"Player {index}", tournament=create_tournament(f"Open {index}"))

    assert count_queries(lambda: client.get(url)) == expected_count
