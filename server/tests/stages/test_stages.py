import pytest

from tests.support.concurrency import run_concurrently


@pytest.fixture
def stages(org):
    return {stage["name"]: stage for stage in org.admin.list("stages")}


@pytest.fixture
def opportunity(org):
    customer = org.rep.create("customers", name="Borealis Logistics")
    return org.rep.create("opportunities", customerId=customer["id"], title="Fleet tracking")


def list_names(org):
    return [stage["name"] for stage in org.rep.list("stages", sort="order")]


def delete_stage(actor, stage, **params):
    return actor.delete(f"/stages/{stage['id']}", version=stage["version"], **params)


def test_new_stage_follows_the_last_open_stage(org):
    org.admin.create("stages", name="Legal", defaultProbability=90)

    assert list_names(org) == ["Discovery", "Proposal", "Negotiation", "Legal", "Won", "Lost"]


def test_manager_cannot_change_stages(org, stages):
    responses = [
        org.manager.post("/stages", {"name": "Legal", "defaultProbability": 90}),
        org.manager.update("stages", stages["Proposal"], name="Quote"),
        delete_stage(org.manager, stages["Proposal"]),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_second_won_stage_is_refused(org):
    response = org.admin.post("/stages", {"name": "Signed", "defaultProbability": 100, "kind": "won"})

    assert response.json()["fieldErrors"] == {"kind": "closed_stage_fixed"}


def test_duplicate_name_is_refused(org, stages):
    response = org.admin.update("stages", stages["Discovery"], name="PROPOSAL")

    assert response.json()["fieldErrors"] == {"name": "duplicate_stage_name"}


def test_unknown_required_field_is_refused(org, stages):
    response = org.admin.update("stages", stages["Discovery"], requiredFields=["colour"])

    assert response.json()["fieldErrors"] == {"requiredFields.0": "invalid"}


def test_reorder_shifts_the_other_stages(org, stages):
    org.admin.update("stages", stages["Negotiation"], order=0)

    assert list_names(org) == ["Negotiation", "Discovery", "Proposal", "Won", "Lost"]


def test_open_stage_cannot_pass_won(org, stages):
    org.admin.update("stages", stages["Discovery"], order=9)

    assert list_names(org) == ["Proposal", "Negotiation", "Discovery", "Won", "Lost"]


def test_won_cannot_be_reordered(org, stages):
    assert org.admin.update("stages", stages["Won"], order=0).json()["code"] == "closed_stage_fixed"


@pytest.mark.parametrize("name", ["Won", "Lost"])
def test_closed_stage_cannot_be_deleted(org, stages, name):
    assert delete_stage(org.admin, stages[name]).json()["code"] == "closed_stage_fixed"


def test_concurrent_deletions_leave_one_open_stage(org, stages):
    delete_stage(org.admin, stages["Discovery"])

    responses = run_concurrently(
        lambda: delete_stage(org.admin, stages["Proposal"]),
        lambda: delete_stage(org.admin, stages["Negotiation"]),
    )

    assert sorted(response.status_code for response in responses) == [204, 422]


@pytest.mark.usefixtures("opportunity")
def test_stage_in_use_needs_a_destination(org, stages):
    assert delete_stage(org.admin, stages["Discovery"]).json()["code"] == "stage_in_use"


@pytest.mark.parametrize("name", ["Discovery", "Won"])
def test_destination_must_be_another_open_stage(org, stages, name):
    response = delete_stage(org.admin, stages["Discovery"], destinationStageId=stages[name]["id"])

    assert response.json()["fieldErrors"] == {"destinationStageId": "invalid"}


def test_delete_moves_opportunities_to_the_destination(org, stages, opportunity):
    delete_stage(org.admin, stages["Discovery"], destinationStageId=stages["Negotiation"]["id"])

    moved = org.rep.read("opportunities", opportunity)
    assert (moved["stageId"], moved["probability"], moved["version"]) == (stages["Negotiation"]["id"], 80, 2)
    assert moved["updatedAt"] > opportunity["updatedAt"]


def test_delete_records_the_move_in_each_opportunitys_history(org, stages, opportunity):
    source_id, destination_id = stages["Discovery"]["id"], stages["Negotiation"]["id"]

    delete_stage(org.admin, stages["Discovery"], destinationStageId=destination_id)

    [entry] = org.rep.list("history", entity="opportunities", recordId=opportunity["id"])
    assert entry["actorId"] == org.admin.id
    assert entry["changes"] == [
        {"field": "stageId", "oldValue": source_id, "newValue": destination_id},
        {"field": "probability", "oldValue": 20, "newValue": 80},
    ]


def test_opportunity_lost_from_a_deleted_stage_reopens_in_the_destination(org, stages, opportunity):
    org.rep.update("opportunities", opportunity, stageId=stages["Lost"]["id"], lostReason="Price")

    delete_stage(org.admin, stages["Discovery"], destinationStageId=stages["Proposal"]["id"])

    assert org.rep.read("opportunities", opportunity)["lastOpenStageId"] == stages["Proposal"]["id"]
