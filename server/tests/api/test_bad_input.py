"""Starts from each route's valid request and replaces one value that the OpenAPI file declares."""

from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.api.requests import OPENAPI, OPERATIONS, build_region_request, send_request
from tests.api.routes import CASES

BAD_TEXT = ["", "a\x00b", "\ud800", "%_\\'\"", "x" * 20_001]
BAD_VALUES_BY_KIND = {
    "string": BAD_TEXT,
    "uuid": ["broken", "00000000-0000-0000-0000-000000000000"],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2027-01-01T00:00:00"],
    "decimal": ["1e999999", "NaN", "-1", "999999999999.9999", "1e-999999", "0e999999"],
    "integer": [-1, 2**31, 10**30],
    "number": [float("nan"), float("inf"), 1e308],
}
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters(), max_size=8),
    lambda values: (
        st.lists(values, max_size=2)
        | st.dictionaries(st.text(st.characters(), max_size=4), values, max_size=2)
    ),
    max_leaves=3,
)
JSON_ROUTES = [route for route, case in CASES.items() if case.body is not None and not case.files]


def resolve_schema(schema):
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def generate_bad_values(schema, valid_value):
    """Yield copies of `valid_value` in which one leaf is replaced."""
    schema = resolve_schema(schema)
    if "properties" in schema:
        fields = valid_value or {}
        for name, field_schema in schema["properties"].items():
            for value in [None, *generate_bad_values(field_schema, fields.get(name))]:
                yield fields | {name: value}
    elif "items" in schema:
        yield from ([value] for value in generate_bad_values(schema["items"], (valid_value or [None])[0]))
    elif "enum" not in schema:
        yield from BAD_VALUES_BY_KIND.get(schema.get("format", schema.get("type")), [])


def generate_bad_requests(route, request):
    operation = OPERATIONS[route]
    for parameter in operation.get("parameters", []):
        # A URL cannot hold a lone surrogate.
        values = [
            value
            for value in generate_bad_values(parameter["schema"], None)
            if value not in ("\ud800", ["\ud800"])
        ]
        if parameter["in"] == "query":
            yield from (
                request | {"query": request["query"] | {parameter["name"]: value}} for value in values
            )
    if request["path"]:
        yield request | {"path": [quote("a\x00b")] * len(request["path"])}
    if route in JSON_ROUTES:
        body_schema = operation["requestBody"]["content"]["application/json"]["schema"]
        malformed_bodies = [
            b"[" * 100_000 + b"]" * 100_000,
            b"\xff\xfe",
            b"{",
            b"[]",
            b'{"\\ud800": 1}',
            b"9" * 5000,
        ]
        for body in [*generate_bad_values(body_schema, request["body"]), *malformed_bodies]:
            yield request | {"body": body}


def get_caller(dataset, route):
    return dataset.actors["admin" if "admin" in CASES[route].allowed else "rep"]


def describe_failure(actor, route, request):
    try:
        response = send_request(actor, route, request)
    except Exception as error:
        return f"{ascii(request)[:300]}: {ascii(error)[:200]}"
    return f"{ascii(request)[:300]}: {response.text}" if response.is_server_error else None


@pytest.mark.parametrize("route", CASES)
def test_boundary_values_never_cause_a_server_error(dataset, route):
    requests = generate_bad_requests(route, build_region_request(route, dataset.north_ids))

    failures = [describe_failure(get_caller(dataset, route), route, request) for request in requests]

    assert [failure for failure in failures if failure] == []


@pytest.mark.parametrize("route", JSON_ROUTES)
@settings(max_examples=10, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_arbitrary_json_never_causes_a_server_error(dataset, route, data):
    schema = resolve_schema(OPERATIONS[route]["requestBody"]["content"]["application/json"]["schema"])
    request = build_region_request(route, dataset.north_ids)
    request["body"][data.draw(st.sampled_from(sorted(schema["properties"])))] = data.draw(JSON_VALUES)

    assert describe_failure(get_caller(dataset, route), route, request) is None


@pytest.mark.parametrize("route", JSON_ROUTES)
def test_oversized_body_returns_413(dataset, route):
    request = build_region_request(route, dataset.north_ids) | {"body": b" " * (2**20 + 1)}

    assert send_request(get_caller(dataset, route), route, request).status_code == 413
