def pull_page(actor, previous_page=None, **params):
    if previous_page:
        params["since"] = previous_page["cursor"]
    response = actor.get("/sync", **params)
    assert response.status_code == 200, response.text
    return response.json()


def get_changed_ids(page, entity_name):
    return [record["id"] for record in page["changedRecords"][entity_name]]
