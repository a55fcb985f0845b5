import pytest

from tests.support.integrations import configure_integration, run_connection_test
from tests.support.processes import find_free_port, is_listening, run_process

pytestmark = pytest.mark.real_server

PASSWORD = "webdav-pässword"


@pytest.fixture(scope="module")
def root_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("rclone")
    root = directory / "files/Sales team"
    (root / "Q1 #2 100%").mkdir(parents=True)
    (root / "Q1 #2 100%/Ibérica 报价.pdf").write_text("offer")
    (root / "Price list.xlsx").write_text("prices")
    (directory / "files/Payroll.xlsx").write_text("outside the root")
    port = find_free_port()
    command = ["rclone", "serve", "webdav", directory / "files", "--addr", f"127.0.0.1:{port}"]
    options = ["--config", directory / "rclone.conf", "--read-only", "--user", "crm", "--pass", PASSWORD]
    with run_process(command + options, directory / "rclone.log", lambda: is_listening(port)):
        yield f"http://127.0.0.1:{port}/Sales%20team"


@pytest.fixture(autouse=True)
def office(org, root_url):
    configure_integration(org, "office", webdavUrl=root_url, webdavUsername="crm", webdavPassword=PASSWORD)


def list_files(org, path):
    return org.rep.request("GET", "/integrations/office/files", params={"path": path})


def test_root_lists_its_directories_and_files(org):
    entries = list_files(org, "").json()["entries"]

    assert [(entry["name"], entry["isDirectory"], entry["sizeBytes"]) for entry in entries] == [
        ("Q1 #2 100%", True, None),
        ("Price list.xlsx", False, 6),
    ]


def test_file_in_a_subdirectory_has_an_encoded_link(org, root_url):
    [entry] = list_files(org, "Q1 #2 100%").json()["entries"]

    assert entry["url"] == f"{root_url}/Q1%20%232%20100%25/Ib%C3%A9rica%20%E6%8A%A5%E4%BB%B7.pdf"


def test_missing_directory_is_reported(org):
    assert list_files(org, "Archive").json()["detail"] == "127.0.0.1 has no such folder."


def test_connection_test_counts_the_entries(org):
    assert run_connection_test(org, "office") == {
        "ok": True,
        "message": "Documents: Opened the shared folder, which has 2 items.",
    }


def test_wrong_password_is_named(org):
    configure_integration(org, "office", webdavPassword="wrong")

    assert run_connection_test(org, "office")["message"].endswith("refused the user name or password.")
