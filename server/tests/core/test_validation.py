import pytest


@pytest.mark.parametrize(
    ("body", "expected_field_errors"),
    [
        ({}, {"name": "required"}),
        ({"name": "   "}, {"name": "required"}),
        ({"name": "x" * 121}, {"name": "too_long"}),
        ({"name": "a\x00b"}, {"name": "invalid"}),
        ({"name": "Borealis", "colour": "red"}, {"colour": "unknown_field"}),
        ({"name": "Borealis", "occurredAt": "0001-01-01T00:00:00+14:00"}, {"occurredAt": "invalid"}),
    ],
)
def test_invalid_body_returns_422_that_names_the_field(org, body, expected_field_errors):
    response = org.rep.post("/customers", body)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, expected_field_errors)


def test_null_for_a_mandatory_field_returns_422(org):
    customer = org.rep.create("customers", name="Borealis")

    assert org.rep.update("customers", customer, name=None).json()["fieldErrors"] == {"name": "invalid"}


def test_body_over_the_limit_returns_413_that_names_it(org):
    response = org.rep.post("/customers", {"name": "x" * 2**20})

    assert response.status_code == 413
    assert "1 MB" in response.json()["detail"]


def test_request_without_a_token_returns_401(client):
    assert client.get("/customers").status_code == 401
