"""The resolver is a stub, and no test here opens a connection."""

import socket

import pytest

from quotaline.integrations.address_guard import resolve_permitted_addresses
from quotaline.integrations.errors import ConnectorError

PUBLIC_ADDRESS = "93.184.215.14"


def resolve_to(*addresses):
    return resolve_permitted_addresses("engine.example.com", lambda _: list(addresses))


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.1.2.3",
        "172.16.0.9",
        "192.168.1.5",
        "169.254.10.10",
        "100.64.0.1",
        "224.0.0.1",
        "::1",
        "::",
        "fe80::1",
        "fec0::1",
        "fd00::1",
        "::ffff:10.1.2.3",
        "::10.1.2.3",
        "64:ff9b::10.1.2.3",
        "2002:a01:203::",
    ],
)
def test_internal_address_is_refused(allow_networks, address):
    allow_networks()

    with pytest.raises(ConnectorError, match="INTEGRATION_ALLOWED_NETWORKS"):
        resolve_to(address)


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:21f:cb07:6820:80da:af6b:8b2c"])
def test_public_address_is_permitted(address):
    assert resolve_to(address) == [address]


def test_only_the_allowed_network_is_opened(allow_networks):
    allow_networks("10.1.0.0/16")

    assert resolve_to("10.2.0.1", "10.1.2.3") == ["10.1.2.3"]


def test_private_address_beside_a_public_one_is_dropped():
    assert resolve_to("10.1.2.3", PUBLIC_ADDRESS) == [PUBLIC_ADDRESS]


def test_unknown_name_is_reported():
    def fail_lookup(_):
        raise socket.gaierror

    with pytest.raises(ConnectorError, match="was not found"):
        resolve_permitted_addresses("engine.example.com", fail_lookup)
