from changeover.core.dependencies import get_current_time
from changeover.scores.rules.notation import parse_score


class OperatorClient:
    """Calls the operator API with a valid token."""

    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    def send_request(self, method, path, body=None):
        return self.client.open(f"/operator{path}", method=method, json=body, headers=self.headers)

    def create_match(self, body):
        return self.send_request("POST", "/matches", body)

    def update_match(self, match, **fields):
        body = {"expectedVersion": match.version} | fields
        return self.send_request("PATCH", f"/matches/{match.id}", body)

    def record_result(self, match, **fields):
        body = {"expectedVersion": match.version} | fields
        return self.send_request("POST", f"/matches/{match.id}/result", body)

    def upsert_matches(self, *rows, observed_at=None):
        body = {"observedAt": (observed_at or get_current_time()).isoformat(), "matches": rows}
        return self.send_request("POST", "/matches/batch", body).json["items"]


def build_side(*names, **fields):
    return {"players": [{"name": name} for name in names]} | fields


def build_sets(notation):
    return [set_score._asdict() for set_score in parse_score(notation).sets]


def build_match_body(tournament, player_a="Jannik Sinner", player_b="Carlos Alcaraz", **fields):
    """Describe the match that `create_match` creates by default."""
    return {
        "tournamentId": str(tournament.id),
        "eventType": "mens_singles",
        "round": "R32",
        "bestOf": 3,
        "sideA": build_side(player_a),
        "sideB": build_side(player_b),
        "startTime": get_current_time().isoformat(),
    } | fields
