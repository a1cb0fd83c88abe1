"""Resolves a host once, so that the address that was checked is the address that is connected."""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

import httpx

IpAddress = IPv4Address | IPv6Address
HostResolver = Callable[[str], Awaitable[Sequence[IpAddress]]]

# In IPv4-mapped and NAT64 addresses, the last four bytes are the IPv4 destination.
IPV4_EMBEDDING_NETWORKS = (IPv6Network("::ffff:0:0/96"), IPv6Network("64:ff9b::/96"))


async def resolve_host(host: str) -> list[IpAddress]:
    # asyncio.run waits for the default executor, so a stalled lookup would outlast the timeout.
    executor = ThreadPoolExecutor(max_workers=1)
    lookup = executor.submit(socket.getaddrinfo, host, None, type=socket.SOCK_STREAM)
    executor.shutdown(wait=False)
    records = await asyncio.wrap_future(lookup)
    return [ip_address(socket_address[0]) for *_, socket_address in records]


def is_public_address(address: IpAddress) -> bool:
    if any(address in network for network in IPV4_EMBEDDING_NETWORKS):
        address = IPv4Address(address.packed[-4:])
    return address.is_global and not address.is_multicast and not address.is_reserved


async def send_to_addresses(
    transport: httpx.AsyncBaseTransport, request: httpx.Request, addresses: Sequence[IpAddress]
) -> httpx.Response:
    """Send `request` to the first of `addresses` that accepts a connection."""
    for address in addresses[:-1]:
        with suppress(httpx.ConnectError, httpx.ConnectTimeout):
            return await transport.handle_async_request(pin_address(request, address))
    return await transport.handle_async_request(pin_address(request, addresses[-1]))


def pin_address(request: httpx.Request, address: IpAddress) -> httpx.Request:
    """Connect to `address`. The Host header and certificate check keep the original host."""
    return httpx.Request(
        request.method,
        request.url.copy_with(host=str(address)),
        headers=request.headers,
        extensions={**request.extensions, "sni_hostname": request.url.raw_host.decode("ascii")},
    )
