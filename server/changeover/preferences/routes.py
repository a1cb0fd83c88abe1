from apiflask import APIBlueprint

from changeover.auth.sessions import get_current_member
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.preferences import service
from changeover.preferences.schemas import PreferencesRequest, UserPrefsSchema

blueprint = APIBlueprint("preferences", __name__)


@blueprint.get("/prefs")
@require_access(AccessLevel.MEMBER)
@blueprint.output(UserPrefsSchema)
def get_preferences() -> UserPrefsSchema:
    """Return the member's follows, blocks, notification toggles and ad-free status."""
    return service.build_preferences_response(service.load_preferences(get_current_member().id))


@blueprint.put("/prefs")
@require_access(AccessLevel.MEMBER)
@blueprint.input(PreferencesRequest, arg_name="body")
@blueprint.output(UserPrefsSchema)
def update_preferences(body: PreferencesRequest) -> UserPrefsSchema:
    """Replace the preferences unless the stored ones are newer, and return the stored result."""
    preferences = service.save_preferences(get_current_member().id, body)
    db.session.commit()
    return service.build_preferences_response(preferences)
