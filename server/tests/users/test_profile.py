def test_language_is_the_only_field_that_its_update_changes(org):
    profile = org.rep.get("/me").json()

    org.rep.patch("/me", {"language": "es"})

    assert org.rep.get("/me").json() == profile | {"language": "es"}


def test_unsupported_language_is_refused(org):
    assert org.rep.patch("/me", {"language": "fr"}).json()["fieldErrors"] == {"language": "invalid"}
