"""Reads a response body in bounded memory."""

import gzip
import io
import zlib

import httpx

from changeover.ingest.errors import FeedError

MAX_BODY_BYTES = 10 * 1024 * 1024


async def read_body(response: httpx.Response) -> bytes:
    # httpx's own decoders inflate each chunk without a limit, so the raw bytes are read.
    raw_body = bytearray()
    async for chunk in response.aiter_raw():
        raw_body += chunk
        check_body_size(len(raw_body))
    if response.headers.get("Content-Encoding", "").lower() == "gzip":
        return decompress_body(raw_body)
    return bytes(raw_body)


def decompress_body(raw_body: bytearray) -> bytes:
    try:
        with gzip.GzipFile(fileobj=io.BytesIO(raw_body)) as gzip_file:
            body = gzip_file.read(MAX_BODY_BYTES + 1)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise FeedError(f"feed body is not valid gzip: {error}") from error
    check_body_size(len(body))
    return body


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise FeedError(f"feed body exceeds max_bytes={MAX_BODY_BYTES}")
