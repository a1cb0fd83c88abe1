import gc
import sys

import httpx
from apiflask import APIFlask
from pydantic_settings import BaseSettings

from changeover.app import create_app
from changeover.auth.mailer import SmtpMailer, SmtpSettings
from changeover.core.clock import Clock, SystemClock
from changeover.core.dependencies import Dependencies
from changeover.core.logs import configure_logging
from changeover.core.push import PushPlatform
from changeover.core.receipts import PurchaseStore
from changeover.notifications.channels.apns import ApnsChannel, ApnsSettings
from changeover.notifications.channels.sender import PlatformPushSender, PushChannel
from changeover.notifications.channels.transport import PushTransport
from changeover.notifications.channels.web_push import WebPushChannel, WebPushSettings
from changeover.production.settings import (
    ConfigurationError,
    ProductionSettings,
    check_settings,
    is_configured,
)
from changeover.purchases.stores.app_store import AppStoreClient, AppStoreSettings
from changeover.purchases.stores.google_play import GooglePlayClient, GooglePlaySettings
from changeover.purchases.stores.verifier import StoreClient, StoreReceiptVerifier

# At Python's default of 700, the collector traverses the feed window and the clustering index so
# often that it sets the feed's p99 and takes much of a poll's CPU time.
GC_THRESHOLD = 10_000
REQUIRED_SETTINGS: list[type[BaseSettings]] = [ProductionSettings, SmtpSettings]
# Setting one variable of a group makes the whole group required.
OPTIONAL_SETTINGS: list[type[BaseSettings]] = [
    ApnsSettings,
    WebPushSettings,
    AppStoreSettings,
    GooglePlaySettings,
]


def create_production_app() -> APIFlask:
    check_settings([*REQUIRED_SETTINGS, *filter(is_configured, OPTIONAL_SETTINGS)])
    settings = ProductionSettings()
    clock = SystemClock()
    dependencies = Dependencies(
        clock=clock,
        mailer=SmtpMailer(SmtpSettings()),
        push_sender=create_push_sender(settings.contact_email, clock),
        receipt_verifier=create_receipt_verifier(clock),
    )
    return create_app(settings, dependencies)


def initialize_process() -> APIFlask:
    """Create the application and configure logging, or exit with the invalid settings."""
    try:
        app = create_production_app()
    except ConfigurationError as error:
        sys.exit(str(error))
    configure_logging(app.extensions["settings"].log_level)
    # Modules and the application live as long as the process, so no collection needs to visit them.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    return app


def create_push_sender(contact_email: str, clock: Clock) -> PlatformPushSender:
    transport = PushTransport(httpx.create_ssl_context())
    channels: dict[PushPlatform, PushChannel] = {}
    vapid_public_key = None
    if is_configured(ApnsSettings):
        channels[PushPlatform.IOS] = ApnsChannel(ApnsSettings(), transport, clock)
    if is_configured(WebPushSettings):
        web_push_channel = WebPushChannel(WebPushSettings(), contact_email, transport, clock)
        channels[PushPlatform.ANDROID] = web_push_channel
        vapid_public_key = web_push_channel.get_public_key()
    return PlatformPushSender(channels, vapid_public_key)


def create_receipt_verifier(clock: Clock) -> StoreReceiptVerifier:
    clients: dict[PurchaseStore, StoreClient] = {}
    if is_configured(AppStoreSettings):
        clients[PurchaseStore.APP_STORE] = AppStoreClient(AppStoreSettings(), httpx.Client(), clock)
    if is_configured(GooglePlaySettings):
        clients[PurchaseStore.GOOGLE_PLAY] = GooglePlayClient(GooglePlaySettings(), httpx.Client())
    return StoreReceiptVerifier(clients)
