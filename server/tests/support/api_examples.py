"""A request that succeeds for each operation of openapi.json."""

import uuid
from dataclasses import dataclass

from changeover.core.dependencies import get_current_time
from tests.factories.feedback import build_feedback_body
from tests.factories.media import encode_image
from tests.factories.notifications import build_registration
from tests.support.operator import build_sets, build_side


@dataclass(frozen=True)
class RequestExample:
    caller: str
    path_parameters: dict
    query: dict
    body: dict | None


def build_example(operation, records):
    operation_id = operation.definition.raw["operationId"]
    ids = records.ids | build_id_overrides(records).get(operation_id, {})
    queries = {"searchContent": {"q": "Sinner"}, "getDraw": {"eventType": "mens_singles"}}
    bodies = build_account_bodies(records) | build_community_bodies(records)
    callers = {"operator": "operator", "moderation": "moderator"}
    return RequestExample(
        caller=callers.get(operation.path.split("/")[1], "member"),
        path_parameters={name: ids[name] for name in ids if f"{{{name}}}" in operation.path},
        query=queries.get(operation_id, {}),
        body=(bodies | build_operator_bodies(records)).get(operation_id),
    )


def build_id_overrides(records):
    other_post = {"post_id": records.vote["postId"]}
    return {
        "addUpvote": other_post,
        "withdrawUpvote": other_post,
        "getCurrentEdition": {"topic_id": "australian-open"},
    }


def build_account_bodies(records):
    registration = build_registration()
    return {
        "requestSignInCode": {"email": "kim@example.com"},
        "verifySignInCode": records.sign_in,
        "signOutMember": {"deviceId": registration["deviceId"]},
        "updateOwnProfile": {
            "displayName": "Kim",
            "avatarUrl": records.media_url,
            "acceptRules": True,
        },
        "updatePreferences": {
            "followedTopicIds": ["jannik-sinner"],
            "blockedTopicIds": ["ben-shelton"],
            "blockedSourceIds": [records.source_id],
            "notify": registration["notify"],
            "updatedAt": get_current_time().isoformat(),
            "expectedUpdatedAt": None,
        },
        "sendFeedback": build_feedback_body(screenshotUrl=records.media_url),
        "uploadMedia": {"file": encode_image()},
        "verifyPurchase": {"store": "app_store", "receipt": "fake:active:1"},
        "registerPushToken": registration,
        "deletePushToken": {"deviceId": registration["deviceId"]},
    }


def build_community_bodies(records):
    poll = {
        "title": "Best surface?",
        "body": "Choose one.",
        "imageUrls": [records.media_url],
        "pollOptions": ["Clay", "Grass"],
    }
    new_id, article_id = str(uuid.uuid4()), records.ids["article_id"]
    return {
        "createPost": poll | {"id": new_id, "type": "poll", "linkedArticleId": article_id},
        "editPost": poll,
        "createComment": {"id": new_id, "postId": records.ids["post_id"], "body": "Clay."},
        "editComment": {"body": "Grass."},
        "castVote": records.vote,
        "applyTag": {"articleId": article_id, "topicId": "ben-shelton"},
        "createReport": records.reported_target | {"reason": "Spam"},
        "dismissReports": records.reported_target,
        "hideItem": records.reported_target,
        "restoreItem": records.hidden_target,
        "suspendMember": {"until": "2027-03-01T00:00:00Z"},
    }


def build_operator_bodies(records):
    now = get_current_time().isoformat()
    tournament = {
        "name": "Harbour Open",
        "tour": "mixed",
        "category": "grand_slam",
        "surface": "hard",
        "startDate": "2027-01-25",
        "endDate": "2027-01-31",
        "city": "Sydney",
        "country": "AU",
    }
    changes = {
        "round": "R32",
        "sideA": {"players": [{"name": "Casper Ruud", "country": "NO"}], "seed": 8},
        "sideB": build_side("Holger Rune"),
        "startTime": now,
        "status": "live",
        "statusNote": "Roof closed",
        "sets": build_sets("7-6(5)"),
        "gamePoints": {"a": "15", "b": "0"},
        "bestOf": 3,
        "drawIndex": 1,
        "court": "Court 1",
    }
    match = changes | {"tournamentId": records.ids["tournament_id"], "eventType": "mens_singles"}
    result = {"status": "finished", "sets": build_sets("6-4 6-4"), "finishedAt": now}
    return {
        "createTournament": tournament,
        "updateTournament": tournament,
        "createMatch": match,
        "upsertMatches": {"observedAt": now, "matches": [match]},
        "updateMatch": changes | {"expectedVersion": 1},
        "recordMatchResult": result | {"expectedVersion": 1},
    }
