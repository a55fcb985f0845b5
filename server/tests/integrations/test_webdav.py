from pathlib import Path

import pytest

from tests.support.integrations import configure_integration

FILES_PATH = "/integrations/office/files"
NEXTCLOUD_REPLY = (Path(__file__).parents[1] / "fixtures/integrations/nextcloud_propfind.xml").read_bytes()


@pytest.fixture
def nextcloud(org, stub_server):
    configure_integration(org, "office", webdavUrl=f"{stub_server.url}/remote.php/dav/files/crm/Sales")
    stub_server.reply_with(NEXTCLOUD_REPLY, status_code=207)
    return stub_server


def test_listing_has_directories_first_and_omits_the_root(org, nextcloud):
    entries = org.rep.get(FILES_PATH).json()["entries"]

    assert [(entry["name"], entry["isDirectory"], entry["sizeBytes"]) for entry in entries] == [
        ("Proposals", True, None),
        ("Ibérica offer.pdf", False, 48211),
    ]


def test_nextcloud_file_links_to_its_page(org, nextcloud):
    assert org.rep.get(FILES_PATH).json()["entries"][1]["url"] == f"{nextcloud.url}/index.php/f/11"


def test_path_is_sent_as_text(org, nextcloud):
    org.rep.request("GET", FILES_PATH, params={"path": "/a?b#c/%2e%2e"})

    assert nextcloud.requests[0].target == "/remote.php/dav/files/crm/Sales/a%3Fb%23c/%252e%252e/"


@pytest.mark.parametrize("path", ["..", "Proposals/../..", "..\\Private"])
def test_path_cannot_leave_the_root(org, nextcloud, path):
    response = org.rep.request("GET", FILES_PATH, params={"path": path})

    assert (response.status_code, nextcloud.requests) == (422, [])


@pytest.mark.parametrize(
    ("body", "status_code"),
    [(b"<html/>", 200), (b"<broken", 207), (b'<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', 207)],
)
def test_reply_that_is_not_webdav_is_reported(org, nextcloud, body, status_code):
    nextcloud.reply_with(body, status_code)

    response = org.rep.get(FILES_PATH)

    assert (response.status_code, response.json()["code"]) == (424, "connector_failed")


def test_browsing_is_refused_while_the_integration_is_off(org, nextcloud):
    configure_integration(org, "office", enabled=False)

    assert org.rep.get(FILES_PATH).json()["code"] == "integration_disabled"
