"""Sends a request to every protected route, to check that its declared level is enforced."""

import re
import uuid

from changeover.core.access import AccessLevel, get_access_level
from tests.factories.members import create_auth_headers, create_member

PROTECTED_LEVELS = set(AccessLevel) - {AccessLevel.PUBLIC, AccessLevel.OPTIONAL_MEMBER}


def collect_status_codes(client, levels, headers):
    app = client.application
    status_codes = {}
    for rule in app.url_map.iter_rules():
        if get_access_level(app.view_functions[rule.endpoint]) not in levels:
            continue
        path = re.sub(r"<int:\w+>", "1", rule.rule)
        path = re.sub(r"<.+?>", str(uuid.uuid4()), path)
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            response = client.open(path, method=method, headers=headers)
            status_codes[f"{method} {rule.rule}"] = response.status_code
    assert status_codes, f"no route declares levels={levels}"
    return status_codes


def test_protected_routes_refuse_missing_token(client):
    status_codes = collect_status_codes(client, PROTECTED_LEVELS, headers={})

    assert status_codes == dict.fromkeys(status_codes, 401)


def test_non_public_routes_refuse_revoked_token(client):
    headers = create_auth_headers(create_member())
    client.post("/auth/sign-out", json={}, headers=headers)

    status_codes = collect_status_codes(client, set(AccessLevel) - {AccessLevel.PUBLIC}, headers)

    assert status_codes == dict.fromkeys(status_codes, 401)


def test_moderator_routes_refuse_member(client):
    headers = create_auth_headers(create_member())

    status_codes = collect_status_codes(client, {AccessLevel.MODERATOR}, headers)

    assert status_codes == dict.fromkeys(status_codes, 403)
