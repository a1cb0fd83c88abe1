"""Terminates the test database's connections, as a restart of PostgreSQL does."""

from sqlalchemy import event, text

from changeover.core.database import db
from changeover.notifications.models import Notification
from changeover.posts.models import Comment
from dev.databases import connect_to_server
from tests.factories.members import create_auth_headers, create_member
from tests.factories.notifications import create_push_token
from tests.factories.posts import create_post
from tests.factories.scores import create_match, create_operator_headers
from tests.support.community import count_rows
from tests.support.operator import OperatorClient

TERMINATION_QUERY = text(
    "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
    " WHERE datname = :name AND backend_type = 'client backend'"
)


def terminate_connections():
    with connect_to_server() as connection:
        connection.execute(TERMINATION_QUERY, {"name": db.engine.url.database})


def interrupt_next_commit():
    db.session.commit()
    event.listen(db.engine, "commit", lambda _connection: terminate_connections(), once=True)


def test_first_request_after_a_restart_succeeds(client):
    client.get("/scores")

    terminate_connections()

    assert client.get("/scores").status_code == 200


def test_interrupted_score_update_gets_503_and_stores_nothing(client):
    create_push_token()
    match, operator = create_match(), OperatorClient(client, create_operator_headers())
    interrupt_next_commit()

    response = operator.update_match(match, status="live")

    assert response.status_code == 503
    assert (match.status, match.version, count_rows(Notification)) == ("scheduled", 1, 0)


def test_retry_of_an_interrupted_comment_stores_it_once(client):
    post, headers = create_post(), create_auth_headers(create_member())
    body = {"postId": post.id, "body": "What a rally."}
    interrupt_next_commit()

    responses = [client.post("/comments", json=body, headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 201]
    assert (count_rows(Comment), post.comment_count) == (1, 1)
