from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.preferences.models import Preferences


def create_preferences(member, **overrides):
    preferences = Preferences(member_id=member.id, **{"updated_at": get_current_time()} | overrides)
    db.session.add(preferences)
    db.session.flush()
    return preferences
