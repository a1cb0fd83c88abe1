from dev.smtp import create_mailer, run_smtp_server
from tests.support.ports import find_free_port


def test_code_sent_over_tls_is_kept_and_printed(tmp_path, capsys):
    port = find_free_port()

    with run_smtp_server(port, tmp_path) as inbox:
        create_mailer(port, tmp_path).send("kim@example.com", "012345 is your code", "Body")

    assert [(item.email, item.code) for item in inbox.list_codes()] == [
        ("kim@example.com", "012345")
    ]
    assert "kim@example.com: 012345" in capsys.readouterr().out
