import uuid


def build_feedback_body(**overrides):
    defaults = {"id": str(uuid.uuid4()), "message": "Please add doubles.", "appVersion": "1.0.0"}
    return defaults | overrides
