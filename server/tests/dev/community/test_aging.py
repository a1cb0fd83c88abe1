import pytest

from dev.community.aging import age_post
from tests.factories.posts import create_poll


@pytest.mark.parametrize(("day_count", "is_closed"), [(6, False), (7, True)])
def test_aged_poll_closes_at_seven_days(client, day_count, is_closed):
    poll = create_poll()

    age_post(poll.id, day_count)

    assert client.get(f"/posts/{poll.id}").json["poll"]["isClosed"] is is_closed
