import pytest

from changeover.core.errors import InvalidInputError
from dev.community.aging import age_post
from tests.factories.posts import create_poll


@pytest.mark.parametrize(("day_count", "is_closed"), [(6, False), (7, True)])
def test_aged_poll_closes_at_seven_days(client, day_count, is_closed):
    poll = create_poll()

    age_post(poll.id, day_count)

    assert client.get(f"/posts/{poll.id}").json["poll"]["isClosed"] is is_closed


@pytest.mark.parametrize("day_count", [0, 10**9])
def test_day_count_out_of_range_is_refused(app, day_count):
    with pytest.raises(InvalidInputError):
        age_post(create_poll().id, day_count)
