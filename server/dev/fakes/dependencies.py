from changeover.core.clock import Clock
from changeover.core.dependencies import Dependencies
from dev.fakes.mailer import FakeMailer
from dev.fakes.push_sender import FakePushSender
from dev.fakes.receipt_verifier import FakeReceiptVerifier


def create_fake_dependencies(clock: Clock) -> Dependencies:
    return Dependencies(
        clock=clock,
        mailer=FakeMailer(),
        push_sender=FakePushSender(),
        receipt_verifier=FakeReceiptVerifier(),
    )
