from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter

from changeover.core.push import DeviceToken, PushError, PushPayload

# The P-256 base point: a well-formed public key that protects nothing.
VAPID_PUBLIC_KEY = (
    "BGsX0fLhLEJH-Lzm5WOkQPJ3A32BLeszoPShOUXYmMKWT-NC4v4af5uO5-tKfA-eFivOM1drMV7Oy7ZAaDe_UfU"
)


@dataclass(frozen=True)
class SentPush:
    token: DeviceToken
    payload: PushPayload


SENT_PUSH_ADAPTER = TypeAdapter(SentPush)


class FakePushSender:
    """Records sends in memory. A send to a token value in `errors` raises that error."""

    def __init__(self) -> None:
        self.errors: dict[str, PushError] = {}
        self._pushes: list[SentPush] = []

    def send(self, token: DeviceToken, payload: PushPayload) -> None:
        if token.value in self.errors:
            raise self.errors[token.value]
        self._record_push(SentPush(token, payload))

    def validate_token(self, token: DeviceToken) -> None:
        """Accept every token."""

    def get_vapid_public_key(self) -> str:
        return VAPID_PUBLIC_KEY

    def list_pushes(self) -> list[SentPush]:
        return list(self._pushes)

    def _record_push(self, push: SentPush) -> None:
        self._pushes.append(push)


class FilePushSender(FakePushSender):
    """Records sends as JSON lines, so that the web process can list those of a Celery worker."""

    def __init__(self, path: Path) -> None:
        super().__init__()
        self._path = path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()

    def list_pushes(self) -> list[SentPush]:
        # The last element is empty, or a line that another process is still writing.
        lines = self._path.read_bytes().split(b"\n")[:-1]
        return [SENT_PUSH_ADAPTER.validate_json(line) for line in lines]

    def _record_push(self, push: SentPush) -> None:
        with self._path.open("ab") as file:
            file.write(SENT_PUSH_ADAPTER.dump_json(push) + b"\n")
