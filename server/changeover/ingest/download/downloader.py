"""Requests a feed and follows its redirects."""

import asyncio
import hashlib
import ssl
from collections.abc import Callable, Mapping
from contextlib import aclosing
from dataclasses import dataclass
from functools import cached_property, partial
from http import HTTPStatus

import httpx
from flask import current_app

from changeover.ingest.download.addresses import (
    HostResolver,
    is_public_address,
    resolve_host,
    send_to_addresses,
)
from changeover.ingest.download.body import read_body
from changeover.ingest.errors import FeedError
from changeover.sources.urls import is_http_url

TOTAL_TIMEOUT_SECONDS = 20
# Leaves time to try a host's other addresses.
CONNECT_TIMEOUT_SECONDS = 5
MAX_REDIRECT_COUNT = 5
REQUEST_HEADERS = {
    "Accept": "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8",
    "Accept-Encoding": "gzip",
    "User-Agent": "Changeover/1.0 (feed reader)",
}


@dataclass(frozen=True)
class FeedResponse:
    # The URL after redirects.
    url: str
    body: bytes
    content_type: str
    etag: str | None
    last_modified: str | None

    @cached_property
    def body_hash(self) -> str:
        return hashlib.sha256(self.body).hexdigest()


@dataclass(frozen=True)
class FeedDownloader:
    create_transport: Callable[[], httpx.AsyncBaseTransport]
    resolve_host: HostResolver
    timeout_seconds: float = TOTAL_TIMEOUT_SECONDS

    def download_feed(self, feed_url: str, headers: Mapping[str, str]) -> FeedResponse | None:
        """Return the document, or None for 304 Not Modified. Every failure is a FeedError."""
        # httpx's timeouts apply to each read. Only cancellation stops a response that trickles.
        download = asyncio.wait_for(self.follow_redirects(feed_url, headers), self.timeout_seconds)
        try:
            return asyncio.run(download)
        except TimeoutError as error:
            raise FeedError(f"download exceeded timeout_seconds={self.timeout_seconds}") from error
        except (httpx.HTTPError, httpx.InvalidURL, OSError, ValueError) as error:
            raise FeedError(f"request failed with {type(error).__name__}: {error}") from error

    async def follow_redirects(
        self, feed_url: str, headers: Mapping[str, str]
    ) -> FeedResponse | None:
        url = httpx.URL(feed_url)
        # An operator may add a private feed, but no public host may redirect to a private one.
        requires_public_address = False
        for _ in range(MAX_REDIRECT_COUNT + 1):
            addresses = await self.resolve_host(url.raw_host.decode("ascii"))
            if requires_public_address and not all(map(is_public_address, addresses)):
                raise FeedError(f"redirect to host={url.host!r} refused: its address is private")
            requires_public_address = any(map(is_public_address, addresses))

            async with self.create_transport() as transport:
                request = build_request(url, headers)
                response = await send_to_addresses(transport, request, addresses)
                async with aclosing(response):
                    if not response.has_redirect_location:
                        return await read_response(url, response)
            url = build_redirect_url(url, response.headers["Location"])
        raise FeedError(f"redirects exceed max_redirect_count={MAX_REDIRECT_COUNT}")


def build_request(url: httpx.URL, headers: Mapping[str, str]) -> httpx.Request:
    return httpx.Request(
        "GET",
        url,
        headers={**REQUEST_HEADERS, **headers},
        extensions={"timeout": {"connect": CONNECT_TIMEOUT_SECONDS}},
    )


def build_redirect_url(url: httpx.URL, location: str) -> httpx.URL:
    redirect_url = url.join(location)
    if not is_http_url(str(redirect_url)):
        raise FeedError(f"redirect location={location!r} is not an http(s) URL")
    return redirect_url


async def read_response(url: httpx.URL, response: httpx.Response) -> FeedResponse | None:
    if response.status_code == HTTPStatus.NOT_MODIFIED:
        return None
    if not response.is_success:
        message = f"server responded with status={response.status_code}"
        raise FeedError(message, retry_after=response.headers.get("Retry-After"))
    return FeedResponse(
        url=str(url),
        body=await read_body(response),
        content_type=response.headers.get("Content-Type", ""),
        etag=response.headers.get("ETag"),
        last_modified=response.headers.get("Last-Modified"),
    )


def create_downloader(ssl_context: ssl.SSLContext) -> FeedDownloader:
    return FeedDownloader(partial(httpx.AsyncHTTPTransport, verify=ssl_context), resolve_host)


def get_downloader() -> FeedDownloader:
    """Return the process's downloader: loading root certificates takes longer than a poll."""
    if "feed_downloader" not in current_app.extensions:
        current_app.extensions["feed_downloader"] = create_downloader(httpx.create_ssl_context())
    downloader: FeedDownloader = current_app.extensions["feed_downloader"]
    return downloader
