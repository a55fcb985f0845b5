import pytest


def collect_names(actor, **params):
    page = actor.get("/customers", limit=2, **params).json()
    names = [customer["name"] for customer in page["items"]]
    if page["nextCursor"]:
        names += collect_names(actor, **params | {"cursor": page["nextCursor"]})
    return names


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("-createdAt", ["delta", "Éclair", "Alder", "Cobalt", "Borealis"]),
        ("name", ["Alder", "Borealis", "Cobalt", "delta", "Éclair"]),
    ],
)
def test_pages_cover_every_record_in_order(org, sort, expected_names):
    for name in ["Borealis", "Cobalt", "Alder", "Éclair", "delta"]:
        org.rep.create("customers", name=name)

    assert collect_names(org.rep, sort=sort) == expected_names


@pytest.mark.parametrize("params", [{"cursor": "broken"}, {"sort": "colour"}, {"limit": 201}])
def test_invalid_list_parameter_returns_422(org, params):
    response = org.rep.get("/customers", **params)

    assert (response.status_code, response.json()["fieldErrors"].keys()) == (422, params.keys())


def test_pages_by_name_continue_after_records_with_the_longest_text(org):
    names = [character * 120 for character in "一二五"]
    for name in names:
        org.rep.create("customers", name=name, industry="业" * 120, address="路" * 500)

    assert collect_names(org.rep, sort="name") == names
