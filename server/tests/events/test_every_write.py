"""After any write, the pull that its signal calls for leaves nothing for a complete pull to find."""

import re
from datetime import timedelta

import pytest

from quotaline.sync import recent
from tests.api.regions import create_company_records, create_region
from tests.api.requests import build_region_request, send_request
from tests.api.routes import CASES
from tests.support.pulls import pull_page
from tests.support.signals import find_pull_modes

WRITE_ROUTES = [
    route
    for route, case in CASES.items()
    if not re.match(r"GET|\w+ /(auth|inbound|integrations)/", route) and not case.refusal_code
]


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_signalled_pull_brings_every_change(client, org, monkeypatch, route):
    # With the margin, a recent pull would also find the records that the write did not update.
    monkeypatch.setattr(recent, "COMMIT_DELAY_MARGIN", timedelta(0))
    actors, ids = create_region(client, org, "East")
    request = build_region_request(route, ids | create_company_records(org))
    writer = org.admin if "admin" in CASES[route].allowed else actors["rep"]
    pages = {name: pull_page(actor) for name, actor in actors.items()}

    modes = find_pull_modes(actors, lambda: send_request(writer, route, request).raise_for_status())

    for name, actor in actors.items():
        page = pull_page(actor, pages[name], mode=modes[name]) if name in modes else pages[name]
        assert pull_page(actor, page)["cursor"] == page["cursor"], name
