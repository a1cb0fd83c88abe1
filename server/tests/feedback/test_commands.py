from datetime import timedelta

from changeover.media.storage import get_file_path
from tests.factories.feedback import build_feedback_body
from tests.factories.media import create_media
from tests.factories.members import create_auth_headers, create_member


def test_list_prints_sender_version_screenshot_and_message(client, run_command):
    member = create_member(display_name="kim")
    media = create_media(member)
    body = build_feedback_body(message="First line\nSecond line", screenshotUrl=media.url)
    client.post("/feedback", json=body, headers=create_auth_headers(member))

    assert run_command("feedback", "list").output.splitlines() == [
        "2027-01-27 12:00 UTC  kim  app_version=1.0.0",
        f"screenshot={get_file_path(media.id)}",
        "  | First line",
        "  | Second line",
    ]


def test_limit_keeps_newest_entries(client, clock, run_command):
    for message in ("Older message", "Newer message"):
        client.post("/feedback", json=build_feedback_body(message=message))
        clock.advance_time(timedelta(minutes=1))

    output = run_command("feedback", "list", "--limit", 1).output

    assert output.splitlines()[1:] == ["  | Newer message"]


def test_list_escapes_control_characters(client, run_command):
    body = build_feedback_body(message="Świątek \x1b[2J\u202e won", appVersion="1\n\x07")
    client.post("/feedback", json=body)

    assert run_command("feedback", "list").output.splitlines() == [
        r"2027-01-27 12:00 UTC  (signed out)  app_version=1\n\x07",
        r"  | Świątek \x1b[2J\u202e won",
    ]
