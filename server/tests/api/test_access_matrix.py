import pytest

from quotaline.access import visibility
from tests.api.requests import (
    OPERATIONS,
    build_region_request,
    build_request,
    list_placeholders,
    send_request,
)
from tests.api.routes import CASES, EVERYONE, NORTH, PUBLIC

PRIVATE_ROUTES = [route for route, case in CASES.items() if case.allowed != PUBLIC]
ROUTES_WITH_IDS = [route for route in PRIVATE_ROUTES if list_placeholders(route)]
ID_FILTERS = [
    (route, parameter["name"])
    for route, operation in OPERATIONS.items()
    for parameter in operation.get("parameters", [])
    if route.startswith("GET") and parameter["in"] == "query" and parameter["name"].endswith("Id")
]
RECORD_BY_FILTER = {
    "customerId": "customer",
    "leadId": "lead",
    "opportunityId": "opportunity",
    "activityId": "visit",
    "territoryId": "territory",
    "stageId": "stage",
}


def send_north_request(dataset, actor_name, route):
    return send_request(dataset.actors[actor_name], route, build_region_request(route, dataset.north_ids))


def find_accepted_substitutions(dataset, actor_name, route, other_ids):
    """Replace each id of the request in turn, and return the names whose replacement was accepted."""
    names = list_placeholders(route)
    north_ids = [dataset.north_ids[name] for name in names]
    accepted_names = []
    for index, name in enumerate(names):
        ids = [*north_ids[:index], other_ids[name], *north_ids[index + 1 :]]
        if ids != north_ids:
            response = send_request(dataset.actors[actor_name], route, build_request(route, ids))
            if response.status_code not in (403, 404, 422):
                accepted_names.append(name)
    return accepted_names


def test_matrix_covers_every_route():
    assert CASES.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_route_admits_exactly_its_callers(dataset, route):
    case = CASES[route]
    expected_outcomes = {
        name: case.refusal_code or "success" if name in case.allowed else "forbidden" for name in EVERYONE
    }
    expected_outcomes["anonymous"] = "unauthenticated"
    expected_outcomes["deactivated"] = "success" if "deactivated" in case.allowed else "user_deactivated"

    responses = {name: send_north_request(dataset, name, route) for name in expected_outcomes}

    outcomes = {
        name: "success" if response.is_success else response.json()["code"]
        for name, response in responses.items()
    }
    assert outcomes == expected_outcomes


@pytest.mark.parametrize("route", ROUTES_WITH_IDS)
def test_other_company_gets_404(dataset, route):
    assert send_north_request(dataset, "other_company", route).status_code == 404


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_response_reveals_nothing_to_outsiders(dataset, route):
    for actor_name in ("south_rep", "south_manager", "other_company"):
        assert "North confidential" not in send_north_request(dataset, actor_name, route).text


@pytest.mark.parametrize(("route", "filter_name"), ID_FILTERS)
def test_filter_reveals_nothing_to_outsiders(dataset, route, filter_name):
    request = build_region_request(route, dataset.north_ids)
    request["query"] = {filter_name: dataset.north_ids[RECORD_BY_FILTER.get(filter_name, "rep")]} | request[
        "query"
    ]

    for actor_name in ("south_rep", "south_manager", "other_company"):
        assert "North confidential" not in send_request(dataset.actors[actor_name], route, request).text


@pytest.mark.parametrize("route", ROUTES_WITH_IDS)
def test_each_id_of_another_company_is_refused(dataset, route):
    actor_name = "admin" if "admin" in CASES[route].allowed else "rep"

    assert find_accepted_substitutions(dataset, actor_name, route, dataset.foreign_ids) == []


@pytest.mark.parametrize("route", [route for route in ROUTES_WITH_IDS if CASES[route].allowed <= NORTH])
def test_each_id_outside_the_scope_is_refused(dataset, route):
    for actor_name in CASES[route].allowed - {"admin"}:
        assert find_accepted_substitutions(dataset, actor_name, route, dataset.south_ids) == []


@pytest.mark.parametrize("route", ["GET /activities", "GET /stage-changes", "GET /comments", "GET /feed"])
def test_large_team_filter_gives_the_same_records(dataset, monkeypatch, route):
    expected_bodies = [send_north_request(dataset, name, route).json() for name in sorted(EVERYONE)]

    monkeypatch.setattr(visibility, "LARGE_TEAM_SIZE", 0)

    assert [send_north_request(dataset, name, route).json() for name in sorted(EVERYONE)] == expected_bodies
