from ipaddress import ip_network

import pytest

from quotaline.core.settings import get_settings
from quotaline.integrations.http import get_ssl_context
from tests.support.certificates import write_certificate
from tests.support.rows import insert_opportunity
from tests.support.stub_server import reserve_closed_port, run_stub_server


@pytest.fixture
def allow_networks(monkeypatch):
    def set_allowed_networks(*networks):
        monkeypatch.setattr(get_settings(), "integration_allowed_networks", list(map(ip_network, networks)))

    return set_allowed_networks


@pytest.fixture(autouse=True)
def allow_loopback(allow_networks):
    allow_networks("127.0.0.1/32")


@pytest.fixture
def stub_server():
    with run_stub_server() as server:
        yield server


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port


@pytest.fixture(scope="session")
def certificate_path(tmp_path_factory):
    return write_certificate(tmp_path_factory.mktemp("tls") / "localhost.pem", "localhost")


@pytest.fixture
def trusted_certificate(monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    get_ssl_context.cache_clear()
    yield
    get_ssl_context.cache_clear()


@pytest.fixture
def opportunity(org):
    return insert_opportunity(org, org.rep, org.rep.create("customers", name="Borealis Logistics"))
