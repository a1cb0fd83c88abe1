"""The outside services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from datetime import datetime

from flask import current_app

from changeover.core.clock import Clock
from changeover.core.mail import Mailer
from changeover.core.push import PushSender
from changeover.core.receipts import ReceiptVerifier


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    mailer: Mailer
    push_sender: PushSender
    receipt_verifier: ReceiptVerifier


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies


def get_current_time() -> datetime:
    return get_dependencies().clock.get_time()
