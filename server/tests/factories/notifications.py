import secrets
import uuid

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.push import PushPlatform
from changeover.notifications.messages import MatchEvent, MatchOutcome, ResultType
from changeover.notifications.models import PushToken
from changeover.notifications.tokens import APNS_SERVICE
from tests.factories.members import create_member
from tests.factories.preferences import create_preferences


def create_push_token(**overrides):
    """By default, a signed-out iPhone with every toggle on that follows side A's player."""
    defaults = {
        "device_id": uuid.uuid4(),
        "platform": PushPlatform.IOS,
        "token": secrets.token_hex(32),
        "push_service": APNS_SERVICE,
        "time_zone": "UTC",
        "is_spoiler_free": False,
        "followed_topic_ids": ["jannik-sinner"],
        "notify_prominent": True,
        "notify_match_start": True,
        "notify_match_result": True,
        "updated_at": get_current_time(),
    }
    push_token = PushToken(**defaults | overrides)
    db.session.add(push_token)
    db.session.flush()
    return push_token


def create_subscribed_member():
    """A member who is notified of the start of side A's player."""
    member = create_member()
    create_preferences(member, followed_topic_ids=["jannik-sinner"], notify_match_start=True)
    return member


def build_match_event(**overrides):
    defaults = {
        "match_id": uuid.uuid4(),
        "occurred_at": get_current_time(),
        "player_ids": ["jannik-sinner", "novak-djokovic"],
        "is_prominent": False,
        "side_a_name": "Sinner",
        "side_b_name": "Djokovic",
        "tournament_name": "Australian Open",
        "round_name": "Semifinal",
    }
    return MatchEvent(**defaults | overrides)


def build_outcome(**overrides):
    defaults = {"type": ResultType.FINISHED, "is_side_a_winner": True, "score": "6–4 7–6(5)"}
    return MatchOutcome(**defaults | overrides)


def build_registration(**overrides):
    """Return a body for `PUT /push/token`."""
    defaults = {
        "deviceId": str(uuid.uuid4()),
        "platform": "ios",
        "token": secrets.token_hex(32),
        "timeZone": "Europe/Rome",
        "isSpoilerFree": False,
        "followedPlayerIds": ["jannik-sinner"],
        "notify": {"prominent": True, "matchStart": True, "matchResult": True},
    }
    return defaults | overrides
