"""A region is one territory with a manager, two reps and one record of every kind."""

import io
from uuid import UUID, uuid4

from PIL import Image

from quotaline.leads.models import LeadStatus
from quotaline.territories.models import Territory
from quotaline.users.models import Role
from tests.support.organization import create_actor, insert_rows
from tests.support.rows import insert_lead


def encode_png():
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


PNG_BYTES = encode_png()


def create_records(org, manager, rep, territory_id, text):
    customer = rep.create("customers", name=text, phone="202 555 0101")
    parent = {"customerId": customer["id"]}
    opportunity = rep.create("opportunities", title=text, **parent)
    lost_opportunity = rep.create("opportunities", title=text, **parent)
    rep.update("opportunities", lost_opportunity, stageId=org.stage_ids["Lost"], lostReason=text)
    visit = rep.create("activities", type="visit", subject=text, checkInAt=customer["createdAt"], **parent)
    rep.create("activities", type="meeting", subject=text, done=True, **parent)
    photo_id = str(uuid4())
    rep.request(
        "POST", f"/activities/{visit['id']}/photos", files={"file": PNG_BYTES}, data={"photoId": photo_id}
    )
    manager.create("comments", activityId=visit["id"], text=text)
    lead = insert_lead(rep, name=text, email="lead@example.com", status=LeadStatus.QUALIFIED)
    period = {"periodType": "year", "periodStart": "2027-01-01"}
    records = {
        "customer": customer,
        "unused_customer": rep.create("customers", name=text, lifecycle="at_risk"),
        "contact": rep.create("contacts", name=text, **parent),
        "document": rep.create("documents", title=text, url="https://example.com", **parent),
        "opportunity": opportunity,
        "stage_change": rep.list("stage-changes")[0],
        "visit": visit,
        "comment": rep.create("comments", activityId=visit["id"], text=text),
        "notification": rep.list("notifications")[0],
        "target": manager.create("targets", territoryId=territory_id, amount="100", **period),
    }
    return {name: record["id"] for name, record in records.items()} | {
        "photo": photo_id,
        "lead": str(lead.id),
    }


def create_company_records(org):
    """Records that everyone in the company reads."""
    return {
        "stage": org.stage_ids["Discovery"],
        "unused_stage": org.admin.create("stages", name="Unused", defaultProbability=90)["id"],
        "product": org.admin.create("products", code="P1", name="Sensor", unitPrice="10")["id"],
        "unused_territory": org.admin.create("territories", name="Unused")["id"],
    }


def create_region(client, org, name):
    """Return the actors, and the ids by name. Every record's text is `<name> confidential`."""
    actors = {
        "manager": create_actor(client, org.company_id, f"{name}Manager", Role.MANAGER),
        "rep": create_actor(client, org.company_id, f"{name}Rep"),
        "colleague": create_actor(client, org.company_id, f"{name}Colleague"),
    }
    territory = Territory(
        company_id=UUID(org.company_id),
        name=f"{name} region",
        manager_id=UUID(actors["manager"].id),
        member_ids=[UUID(actors["rep"].id), UUID(actors["colleague"].id)],
    )
    territory_id = str(insert_rows(territory).id)
    record_ids = create_records(org, actors["manager"], actors["rep"], territory_id, f"{name} confidential")
    return actors, record_ids | {role: actor.id for role, actor in actors.items()} | {
        "territory": territory_id
    }
