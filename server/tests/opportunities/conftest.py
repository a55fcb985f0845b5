import pytest


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis Logistics")


@pytest.fixture
def create_opportunity(org, customer):
    """Create an opportunity that the rep owns. The admin creates it, so any stage and time are accepted."""

    def create(stage_name="Discovery", **fields):
        defaults = {
            "customerId": customer["id"],
            "title": "Fleet tracking",
            "ownerId": org.rep.id,
            "stageId": org.stage_ids[stage_name],
            "amount": "40000",
            "expectedClose": "2030-03-15",
        }
        return org.admin.create("opportunities", **defaults | fields)

    return create


@pytest.fixture
def move_opportunity(org):
    def move_to_stage(actor, opportunity, stage_name, **changes):
        return actor.update("opportunities", opportunity, stageId=org.stage_ids[stage_name], **changes)

    return move_to_stage
