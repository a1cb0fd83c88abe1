from dataclasses import dataclass


@dataclass(frozen=True)
class SentMessage:
    recipient: str
    subject: str
    body: str


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[SentMessage] = []

    def send(self, recipient: str, subject: str, body: str) -> None:
        self.messages.append(SentMessage(recipient, subject, body))
