"""The Frappe stub follows its REST documentation. No real Frappe runs here."""

import json
from datetime import timedelta
from email.utils import format_datetime

import pytest

from quotaline.core.clock import get_current_time
from quotaline.integrations.administration.polling import poll_due_administration_systems
from tests.support.integrations import configure_integration, make_polls_due, run_connection_test
from tests.support.stub_server import StubResponse


def format_site_time(days_from_now=0):
    return (get_current_time() + timedelta(days=days_from_now)).strftime("%Y-%m-%d %H:%M:%S.%f")


def build_leave(name="HR-LAP-1", **fields):
    defaults = {"docstatus": 0, "status": "Open", "leave_approver": "Dana@example.com"}
    details = {"employee_name": "Ravi Nair", "leave_type": "Annual", "from_date": "2027-03-01"}
    return {"name": name, **defaults, **details, **fields}


def build_claim(**fields):
    defaults = {"docstatus": 0, "status": "Draft", "expense_approver": "dana@example.com"}
    return {"name": "HR-EXP-1", **defaults, "company": "Acme", "total_claimed_amount": 214.6, **fields}


def build_note(title, **fields):
    return {"name": title, "title": title, "public": 1, **fields}


class FrappeSite:
    def __init__(self):
        self.rows = {"Leave Application": [], "Expense Claim": [], "Note": []}

    def __call__(self, request):
        if request.headers["authorization"] != "token key:secret":
            return StubResponse({"exc_type": "AuthenticationError"}, 401)
        rows = self.rows.get(request.path.removeprefix("/api/resource/"))
        if rows is None:
            return StubResponse({"exc_type": "PermissionError"}, 403)
        query = request.query
        matching_rows = [
            {"modified": format_site_time(), **row}
            for row in rows
            if all(row[field] == value for field, _, value in json.loads(query["filters"]))
        ]
        page = matching_rows[int(query["limit_start"]) :][: int(query.get("limit_page_length", 20))]
        fields = json.loads(query["fields"])
        data = page if fields == ["*"] else [{name: row.get(name) for name in fields} for row in page]
        return StubResponse({"data": data})


@pytest.fixture
def frappe(org, stub_server):
    stub_server.handler = FrappeSite()
    configure_integration(org, "oa", url=stub_server.url, apiKey="key", apiSecret="secret")
    return stub_server.handler


@pytest.fixture
def feed(org, stub_server):
    configure_integration(org, "oa", provider="feed", url=stub_server.url)
    return stub_server


def poll_and_list(actor):
    make_polls_due()
    poll_due_administration_systems()
    return actor.list("pinned-items")


def test_approval_is_shown_to_its_approver_and_opens_in_frappe(org, frappe, stub_server):
    frappe.rows["Leave Application"] = [build_leave(), build_leave("HR-LAP-2", status="Approved")]

    [item] = poll_and_list(org.manager)

    assert (item["kind"], item["title"], item["startDate"]) == ("leave_approval", "Ravi Nair", "2027-03-01")
    assert item["url"] == f"{stub_server.url}/app/leave-application/HR-LAP-1"


def test_approval_is_hidden_from_everyone_else(org, other_org, frappe):
    frappe.rows["Leave Application"] = [build_leave(), build_leave("HR-LAP-2", leave_approver=None)]

    assert poll_and_list(org.admin) == other_org.manager.list("pinned-items") == []


def test_expense_claim_has_its_amount_and_currency(org, frappe):
    frappe.rows["Expense Claim"] = [build_claim(currency="EUR")]

    assert [(item["amount"], item["currency"]) for item in poll_and_list(org.manager)] == [("214.60", "EUR")]


def test_expense_claim_without_a_currency_takes_its_companys(org, frappe):
    frappe.rows["Expense Claim"] = [build_claim()]
    frappe.rows["Company"] = [{"name": "Acme", "default_currency": "INR"}]

    assert [item["currency"] for item in poll_and_list(org.manager)] == ["INR"]


def test_expense_claim_is_pinned_when_companies_are_not_readable(org, frappe):
    frappe.rows["Expense Claim"] = [build_claim()]

    assert [item["currency"] for item in poll_and_list(org.manager)] == [None]


def test_rows_beyond_the_first_page_are_read(org, frappe):
    other_rows = [build_leave(f"HR-LAP-{index}") for index in range(200)]
    frappe.rows["Leave Application"] = [*other_rows, build_leave("last", leave_approver=org.rep.email)]

    assert len(poll_and_list(org.rep)) == 1


def test_only_public_unexpired_notes_are_pinned_as_text(org, frappe):
    frappe.rows["Note"] = [
        build_note(
            "Office closed", content="<p>On <b>Friday</b></p>", expire_notification_on=format_site_time(1)
        ),
        build_note("Expired", expire_notification_on=format_site_time(-2)[:10]),
        build_note("Old", modified=format_site_time(-15)),
        build_note("Private", public=0),
    ]

    assert [(item["title"], item["summary"]) for item in poll_and_list(org.rep)] == [
        ("Office closed", "On Friday")
    ]


def test_item_keeps_its_id_across_polls(org, frappe):
    frappe.rows["Note"] = [build_note("Office closed")]

    assert poll_and_list(org.rep)[0]["id"] == poll_and_list(org.rep)[0]["id"]


def test_decided_approval_disappears(org, frappe):
    frappe.rows["Leave Application"] = [build_leave()]
    poll_and_list(org.manager)
    frappe.rows["Leave Application"] = []

    assert poll_and_list(org.manager) == []


def test_incomplete_poll_keeps_the_stored_items_and_reports_the_cause(org, frappe):
    frappe.rows["Leave Application"] = [build_leave()]
    items = poll_and_list(org.manager)
    frappe.rows = {"Leave Application": []}

    assert poll_and_list(org.manager) == items
    assert "may not read Expense Claim" in org.admin.get("/integrations/oa").json()["lastStatus"]


def test_items_vanish_when_the_integration_is_disabled(org, frappe):
    frappe.rows["Note"] = [build_note("Office closed")]
    poll_and_list(org.rep)

    configure_integration(org, "oa", enabled=False)

    assert poll_and_list(org.rep) == []


def test_system_is_not_polled_again_before_its_interval(frappe, stub_server):
    poll_due_administration_systems()
    stub_server.requests.clear()

    poll_due_administration_systems()

    assert stub_server.requests == []


def test_wrong_api_secret_is_named(org, frappe):
    configure_integration(org, "oa", apiSecret="wrong")

    assert run_connection_test(org, "oa") == {"ok": False, "message": "Frappe refused the API key or secret."}


def test_rss_feed_gives_recent_notices(org, feed):
    now = get_current_time()
    feed.reply_with(
        f"""<rss version="2.0"><channel><title>News</title>
        <item><title>R&amp;D day</title><link>https://intranet.example.com/1</link>
          <description>&lt;p&gt;Room 4&lt;/p&gt;</description><pubDate>{format_datetime(now)}</pubDate></item>
        <item><title>Old</title><pubDate>{format_datetime(now - timedelta(days=15))}</pubDate></item>
        </channel></rss>""".encode()
    )

    assert [(item["title"], item["summary"], item["url"]) for item in poll_and_list(org.rep)] == [
        ("R&D day", "Room 4", "https://intranet.example.com/1")
    ]


def test_atom_link_that_is_not_a_web_address_is_dropped(org, feed):
    feed.reply_with(
        b"""<feed xmlns="http://www.w3.org/2005/Atom">
        <entry><title>Payroll</title><link href="tel:+12025550101"/></entry></feed>"""
    )

    assert [(item["title"], item["url"]) for item in poll_and_list(org.rep)] == [("Payroll", None)]


def test_web_page_is_not_accepted_as_a_feed(org, feed):
    feed.reply_with(b"<html><body>Sign in</body></html>")

    assert "not an Atom or RSS feed" in run_connection_test(org, "oa")["message"]
