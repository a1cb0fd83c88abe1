"""The resolver and the transport are fakes, so these tests open no connection."""

from ipaddress import ip_address

import httpx
import pytest

from changeover.ingest.download.downloader import FeedDownloader
from changeover.ingest.errors import FeedError

PUBLIC_ADDRESS = "11.0.0.1"
OTHER_PUBLIC_ADDRESS = "11.0.0.2"
UNREACHABLE_ADDRESS = "11.0.0.3"


class FakeNetwork:
    """A public host that redirects to `location`, whose host has `target_addresses`."""

    def __init__(self, target_addresses, location="https://target.example/moved"):
        self.addresses = {"news.example": [PUBLIC_ADDRESS], "target.example": target_addresses}
        self.location = location
        self.requests = []

    async def resolve_host(self, host):
        return [ip_address(address) for address in self.addresses[host]]

    def handle_request(self, request):
        if request.url.host == UNREACHABLE_ADDRESS:
            raise httpx.ConnectError("no route to host")
        self.requests.append((request.url.host, request.headers["Host"]))
        if request.url.path == "/feed":
            return httpx.Response(302, headers={"Location": self.location})
        return httpx.Response(200, stream=httpx.ByteStream(b"feed"))

    def download_feed(self):
        transport = httpx.MockTransport(self.handle_request)
        downloader = FeedDownloader(lambda: transport, self.resolve_host)
        return downloader.download_feed("https://news.example/feed", {})


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.0.0.1",
        "100.64.0.1",
        "169.254.0.1",
        "::1",
        "fd00::1",
        "::ffff:10.0.0.1",
        "64:ff9b::10.0.0.1",
    ],
)
def test_public_feed_cannot_redirect_to_private_address(address):
    network = FakeNetwork([OTHER_PUBLIC_ADDRESS, address])

    with pytest.raises(FeedError, match="its address is private"):
        network.download_feed()

    assert network.requests == [(PUBLIC_ADDRESS, "news.example")]


def test_redirect_connects_to_the_address_that_was_checked():
    network = FakeNetwork([OTHER_PUBLIC_ADDRESS])

    network.download_feed()

    assert network.requests[-1] == (OTHER_PUBLIC_ADDRESS, "target.example")


def test_next_address_is_tried_after_a_connection_failure():
    network = FakeNetwork([UNREACHABLE_ADDRESS, OTHER_PUBLIC_ADDRESS])

    assert network.download_feed().body == b"feed"


@pytest.mark.parametrize("location", ["file:///feed.xml", "ftp://target.example/", "http://[::"])
def test_redirect_that_is_not_an_http_url_is_refused(location):
    network = FakeNetwork([OTHER_PUBLIC_ADDRESS], location)

    with pytest.raises(FeedError):
        network.download_feed()
