from tests.support.concurrency import run_concurrently

KEY = {"Idempotency-Key": "key-1"}


def test_repeated_create_returns_the_stored_response(org):
    first_response = org.rep.post("/customers", {"name": "Borealis"}, headers=KEY)
    second_response = org.rep.post("/customers", {"name": "Borealis"}, headers=KEY)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())
    assert len(org.rep.list("customers")) == 1


def test_concurrent_requests_with_one_key_write_once(org):
    responses = run_concurrently(*[lambda: org.rep.post("/customers", {"name": "Borealis"}, headers=KEY)] * 5)

    assert {response.status_code for response in responses} == {201}
    assert len(org.rep.list("customers")) == 1


def test_different_request_under_one_key_returns_422(org):
    org.rep.post("/customers", {"name": "Borealis"}, headers=KEY)

    response = org.rep.post("/customers", {"name": "Cobalt"}, headers=KEY)

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")


def test_keys_are_separate_per_user(org):
    org.rep.post("/customers", {"name": "Borealis"}, headers=KEY)
    org.colleague.post("/customers", {"name": "Borealis"}, headers=KEY)

    assert len(org.rep.list("customers")) == 2


def test_key_is_checked_before_existence(org):
    customer = org.rep.create("customers", name="Borealis")
    path = f"/customers/{customer['id']}?version=1"
    org.manager.request("DELETE", path, headers=KEY)

    assert org.manager.request("DELETE", path, headers=KEY).status_code == 204


def test_refused_request_leaves_its_key_unused(org):
    org.rep.post("/customers", {"name": ""}, headers=KEY)

    assert org.rep.post("/customers", {"name": "Borealis"}, headers=KEY).status_code == 201


def test_create_with_an_existing_id_returns_409(org):
    customer = org.rep.create("customers", name="Borealis")

    response = org.rep.post("/customers", {"id": customer["id"], "name": "Cobalt"})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_id")
