import pytest

from tests.support.concurrency import run_concurrently
from tests.support.rows import insert_opportunity


def test_new_settings_reach_every_user(org):
    settings = {"name": "Acme Iberia", "timeZone": "Europe/Madrid", "currency": "EUR", "phoneRegion": "ES"}

    org.admin.patch("/company", {"version": 1, **settings})

    assert settings.items() <= org.rep.get("/company").json().items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", ""),
        ("timeZone", "Mars/Olympus"),
        ("currency", "ABC"),
        ("phoneRegion", "XX"),
        ("slug", "other"),
    ],
)
def test_invalid_setting_names_its_field(org, field_name, value):
    response = org.admin.patch("/company", {"version": 1, field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_manager_cannot_change_the_settings(org):
    assert org.manager.patch("/company", {"version": 1, "name": "Mine"}).status_code == 403


def test_second_of_two_concurrent_edits_returns_409(org):
    responses = run_concurrently(
        lambda: org.admin.patch("/company", {"version": 1, "currency": "EUR"}),
        lambda: org.admin.patch("/company", {"version": 1, "currency": "GBP"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_new_currency_leaves_existing_amounts_unchanged(org):
    opportunity = insert_opportunity(org, org.rep, org.rep.create("customers", name="Cobalt"), amount=500)

    org.admin.patch("/company", {"version": 1, "currency": "JPY"})

    stored_opportunity = org.rep.read("opportunities", {"id": opportunity.id})
    assert (stored_opportunity["amount"], stored_opportunity["currency"]) == ("500.00", "USD")


def test_options_are_named_in_the_requested_language(org):
    options = org.admin.get("/company/options", language="es").json()

    assert (options["currencies"]["JPY"], options["phoneRegions"]["DE"]) == ("yen japonés", "Alemania")


def test_options_leave_out_withdrawn_currencies(org):
    assert "DEM" not in org.admin.get("/company/options").json()["currencies"]
