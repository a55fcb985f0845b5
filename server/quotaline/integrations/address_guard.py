"""Keeps connectors away from the server's own network, except for what the operator allows."""

import socket
from collections.abc import Callable
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

from quotaline.core.settings import get_settings
from quotaline.integrations import messages
from quotaline.integrations.errors import ConnectorError

IpAddress = IPv4Address | IPv6Address
Resolver = Callable[[str], list[str]]

NAT64_NETWORK = ip_network("64:ff9b::/96")


def resolve_with_dns(host: str) -> list[str]:
    return [str(entry[4][0]) for entry in socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)]


def extract_destination(address: IpAddress) -> IpAddress:
    """Return the IPv4 address that an IPv6 address embeds, or `address` itself."""
    if isinstance(address, IPv4Address):
        return address
    if address in NAT64_NETWORK:
        return IPv4Address(address.packed[-4:])
    return address.ipv4_mapped or address.sixtofour or address


def is_in_allowed_network(address: str) -> bool:
    destination = extract_destination(ip_address(address))
    return any(destination in network for network in get_settings().integration_allowed_networks)


def is_public(address: str) -> bool:
    destination = extract_destination(ip_address(address))
    is_site_local = isinstance(destination, IPv6Address) and destination.is_site_local
    return destination.is_global and not (
        destination.is_multicast or destination.is_reserved or is_site_local
    )


def resolve_permitted_addresses(host: str, resolver: Resolver = resolve_with_dns) -> list[str]:
    """Resolve `host` once. Callers connect to the result, so a second DNS answer cannot redirect them."""
    try:
        addresses = resolver(host)
    except (OSError, UnicodeError) as error:
        raise ConnectorError(messages.UNKNOWN_HOST.format(host=host)) from error
    permitted_addresses = [
        address for address in addresses if is_public(address) or is_in_allowed_network(address)
    ]
    if not permitted_addresses:
        raise ConnectorError(messages.PRIVATE_ADDRESS.format(host=host))
    return permitted_addresses
