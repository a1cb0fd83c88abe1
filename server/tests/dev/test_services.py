import uuid

from changeover.core.push import DeviceToken, PushPayload, PushPlatform
from changeover.members.service import register_member


def test_ready_is_unavailable_during_start(services_client):
    assert services_client.get("/dev/ready").status_code == 503


def test_codes_of_one_address_are_listed_newest_first(services_client, services_state):
    services_state.inbox.add_code("kim@example.com", "111111")
    services_state.inbox.add_code("jo@example.com", "222222")
    services_state.inbox.add_code("kim@example.com", "333333")

    items = services_client.get("/dev/codes?email=Kim@example.com").json["items"]

    assert [item["code"] for item in items] == ["333333", "111111"]


def test_logins_omit_other_members(services_client):
    register_member("member@example.com")
    register_member("kim@example.com")

    items = services_client.get("/dev/logins").json["items"]

    assert [item["email"] for item in items] == ["member@example.com"]


def test_api_accepts_session_token(services_client, client):
    token = services_client.post("/dev/sessions", json={"email": "kim@example.com"}).json["token"]

    assert client.get("/prefs", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_session_without_role_keeps_existing_role(services_client):
    services_client.post("/dev/sessions", json={"email": "jo@example.com", "role": "moderator"})

    session = services_client.post("/dev/sessions", json={"email": "jo@example.com"}).json

    assert session["member"]["role"] == "moderator"


def test_pushes_are_filtered_by_token(services_client, push_sender, clock):
    for token in ("aa", "bb"):
        payload = PushPayload(f"Title {token}", "Body", "changeover://", "id", clock.get_time())
        push_sender.send(DeviceToken(PushPlatform.IOS, token), payload)

    items = services_client.get("/dev/pushes?token=aa").json["items"]

    assert [item["title"] for item in items] == ["Title aa"]


def test_aging_unknown_post_is_not_found(services_client):
    response = services_client.post(f"/dev/posts/{uuid.uuid4()}/age", json={"days": 8})

    assert response.status_code == 404
