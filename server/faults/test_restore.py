"""The manual's commands restore a backup onto empty storage, and a phone that is ahead of it reconnects."""

import os
import re
import subprocess
import sys
from io import BytesIO

import pytest
from PIL import Image

from faults.deployment import SERVER_DIRECTORY

MANUAL_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


def run_manual_commands(heading, backup_directory):
    """Run the first shell block under `heading`."""
    script = re.search(rf"^#+ {heading}\n.*?```sh\n(.*?)```", MANUAL_PATH.read_text(), re.M | re.S)[1]
    search_path = os.pathsep.join([os.path.dirname(sys.executable), os.environ["PATH"]])
    environment = os.environ | {"BACKUP_DIRECTORY": str(backup_directory), "PATH": search_path}
    subprocess.run(["sh", "-euc", script], cwd=SERVER_DIRECTORY, env=environment, check=True)


@pytest.fixture
def create_backup(tmp_path):
    return lambda: run_manual_commands("Backup", tmp_path / "backup")


@pytest.fixture
def restore_backup(deployment, tmp_path):
    def replace_storage():
        deployment.kill_all()
        deployment.start_empty_storage()
        run_manual_commands("Restore", tmp_path / "backup")
        deployment.start_application()

    return replace_storage


class PhoneCache:
    def __init__(self, actor):
        self.actor = actor
        self.cursor = ""
        self.customers = {}

    def pull_changes(self):
        page = self.actor.get("/sync", since=self.cursor).raise_for_status().json()
        assert not page["hasMore"]
        if page["isReset"]:
            self.customers.clear()
        self.customers.update({customer["id"]: customer for customer in page["changedRecords"]["customers"]})
        for customer_id in page["removedIds"]["customers"]:
            del self.customers[customer_id]
        self.cursor = page["cursor"]
        return page


def send_pending_changes(actor, requests):
    return [
        actor.request(method, path, json=body, headers={"Idempotency-Key": f"change-{index}"})
        for index, (method, path, body) in enumerate(requests)
    ]


def build_edit(customer, **changes):
    return "PATCH", f"/customers/{customer['id']}", {"version": customer["version"], **changes}


def test_restored_server_serves_a_phone_with_pending_changes(org, create_backup, restore_backup):
    unchanged, edited = [org.rep.create("customers", name=name) for name in ("Unchanged", "Edited")]
    applied_before_backup = ("POST", "/customers", {"name": "Applied before the backup"})
    applied_after_backup = ("POST", "/customers", {"name": "Applied after the backup"})
    send_pending_changes(org.rep, [applied_before_backup])
    idle_cache, active_cache = PhoneCache(org.rep), PhoneCache(org.rep)
    idle_cache.pull_changes()
    active_cache.pull_changes()
    create_backup()
    send_pending_changes(org.rep, [applied_before_backup, applied_after_backup])
    edited = org.rep.update("customers", edited, industry="Lost edit").json()
    lost = org.rep.create("customers", name="Lost")
    active_cache.pull_changes()

    restore_backup()
    org.colleague.update("customers", edited | {"version": 1}, industry="New edit").raise_for_status()
    responses = send_pending_changes(
        org.rep,
        [
            applied_before_backup,
            applied_after_backup,
            build_edit(unchanged, industry="Pending edit"),
            build_edit(edited, industry="Pending edit"),
            build_edit(lost, industry="Pending edit"),
        ],
    )

    assert [response.status_code for response in responses] == [201, 201, 200, 409, 404]
    customers = org.rep.list("customers")
    assert sorted((customer["name"], customer["industry"] or None) for customer in customers) == [
        ("Applied after the backup", None),
        ("Applied before the backup", None),
        ("Edited", "New edit"),
        ("Unchanged", "Pending edit"),
    ]
    assert [cache.pull_changes()["isReset"] for cache in (idle_cache, active_cache)] == [False, True]
    assert idle_cache.customers == active_cache.customers == {item["id"]: item for item in customers}


def test_restore_keeps_photos_and_needs_no_reporting_role(org, create_backup, restore_backup):
    customer = org.rep.create("customers", name="Borealis")
    visit = org.rep.create("activities", type="visit", subject="Depot", customerId=customer["id"])
    image_file = BytesIO()
    Image.new("RGB", (64, 48), "red").save(image_file, "JPEG")
    upload = org.rep.post(f"/activities/{visit['id']}/photos", files={"file": image_file.getvalue()})
    [photo_url] = upload.json()["photoUrls"]
    photo = org.rep.get(photo_url).raise_for_status().content
    role_command = [sys.executable, "-m", "quotaline", "create-reporting-role", "--slug"]
    role_command.append(org.admin.get("/me").json()["company"]["slug"])
    subprocess.run(role_command, check=True, capture_output=True)
    create_backup()

    restore_backup()

    assert org.rep.get(photo_url).content == photo
    assert subprocess.run(role_command, capture_output=True).returncode == 0
