from dataclasses import dataclass
from datetime import datetime

from flask import current_app

from dev.fakes.push_sender import FakePushSender
from dev.simulator.controls import SimulatorControls
from dev.smtp import Inbox


@dataclass
class ServicesState:
    base_url: str
    # Fixture articles are dated relative to this time.
    start_time: datetime
    inbox: Inbox
    push_sender: FakePushSender
    controls: SimulatorControls
    is_ready: bool = False


def get_services_state() -> ServicesState:
    state: ServicesState = current_app.extensions["services_state"]
    return state
