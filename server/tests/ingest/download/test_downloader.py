import gzip
import ssl
import tracemalloc
from dataclasses import replace
from ipaddress import ip_address

import pytest
import trustme

from changeover.ingest.download.body import MAX_BODY_BYTES
from changeover.ingest.download.downloader import MAX_REDIRECT_COUNT, create_downloader
from changeover.ingest.errors import FeedError
from tests.support.feed_server import run_feed_server

GZIP_HEADERS = {"Content-Encoding": "gzip"}


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def downloader(certificate_authority):
    async def resolve_to_loopback(_host):
        return [ip_address("127.0.0.1")]

    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    certificate_authority.configure_trust(ssl_context)
    return replace(create_downloader(ssl_context), resolve_host=resolve_to_loopback)


@pytest.fixture
def tls_server(certificate_authority):
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("news.example").configure_cert(ssl_context)
    with run_feed_server(ssl_context) as server:
        server.set_response(b"feed")
        yield server


def set_redirect_chain(feed_server, redirect_count):
    for index in range(redirect_count):
        feed_server.set_response(path=f"/{index}", status=302, headers={"Location": f"{index + 1}"})
    feed_server.set_response(b"feed", path=f"/{redirect_count}")


def test_gzip_body_is_decompressed(downloader, feed_server):
    feed_server.set_response(gzip.compress(b"feed"), headers=GZIP_HEADERS)

    assert downloader.download_feed(feed_server.build_url(), {}).body == b"feed"


def test_truncated_gzip_body_is_refused(downloader, feed_server):
    feed_server.set_response(gzip.compress(b"feed")[:-9], headers=GZIP_HEADERS)

    with pytest.raises(FeedError, match="not valid gzip"):
        downloader.download_feed(feed_server.build_url(), {})


def test_oversized_body_is_refused(downloader, feed_server):
    feed_server.set_response(bytes(MAX_BODY_BYTES + 1))

    with pytest.raises(FeedError, match="feed body exceeds max_bytes=10485760"):
        downloader.download_feed(feed_server.build_url(), {})


def test_oversized_gzip_body_is_refused_in_bounded_memory(downloader, feed_server):
    feed_server.set_response(gzip.compress(bytes(MAX_BODY_BYTES)) * 20, headers=GZIP_HEADERS)

    tracemalloc.start()
    try:
        with pytest.raises(FeedError, match="max_bytes"):
            downloader.download_feed(feed_server.build_url(), {})
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_bytes < 4 * MAX_BODY_BYTES


@pytest.mark.parametrize(
    "prefix", [b"HTTP/1.1 200 OK\r\nServer: ", b"HTTP/1.1 200 OK\r\n\r\n"], ids=["headers", "body"]
)
def test_response_that_never_completes_times_out(downloader, feed_server, prefix):
    feed_server.set_endless_response(prefix)

    with pytest.raises(FeedError, match=r"download exceeded timeout_seconds=0\.1"):
        replace(downloader, timeout_seconds=0.1).download_feed(feed_server.build_url(), {})


def test_incomplete_body_is_refused(downloader, feed_server):
    feed_server.set_response(b"feed", headers={"Content-Length": "100"})

    with pytest.raises(FeedError, match="RemoteProtocolError"):
        downloader.download_feed(feed_server.build_url(), {})


def test_redirects_are_followed_up_to_the_limit(downloader, feed_server):
    set_redirect_chain(feed_server, MAX_REDIRECT_COUNT)

    response = downloader.download_feed(feed_server.build_url("/0"), {})

    assert response.url == feed_server.build_url(f"/{MAX_REDIRECT_COUNT}")


def test_redirect_past_the_limit_is_refused(downloader, feed_server):
    set_redirect_chain(feed_server, MAX_REDIRECT_COUNT + 1)

    with pytest.raises(FeedError, match="max_redirect_count=5"):
        downloader.download_feed(feed_server.build_url("/0"), {})


def test_certificate_for_the_feed_host_is_accepted(downloader, tls_server):
    response = downloader.download_feed(f"https://news.example:{tls_server.server_port}/feed", {})

    assert response.body == b"feed"


def test_certificate_for_another_host_is_refused(downloader, tls_server):
    with pytest.raises(FeedError, match="CERTIFICATE_VERIFY_FAILED"):
        downloader.download_feed(f"https://other.example:{tls_server.server_port}/feed", {})
