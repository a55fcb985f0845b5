def test_overview_lists_only_the_records_of_its_customer(org):
    customer, other_customer = (org.rep.create("customers", name=name) for name in ("Borealis", "Cobalt"))
    contact = org.rep.create("contacts", name="Ines Duarte", customerId=customer["id"])
    opportunity = org.colleague.create("opportunities", title="Fleet", customerId=customer["id"])
    org.rep.create("contacts", name="Omar Haddad", customerId=other_customer["id"])
    org.rep.create("opportunities", title="Depot", customerId=other_customer["id"])

    assert org.rep.get(f"/customers/{customer['id']}/overview").json() == {
        "customer": customer,
        "contacts": {"items": [contact], "nextCursor": None},
        "opportunities": {"items": [opportunity], "nextCursor": None},
    }


def test_overview_cursor_continues_in_the_collection(org):
    customer_id = org.rep.create("customers", name="Borealis")["id"]
    contacts = [
        org.rep.create("contacts", name=f"Buyer {index}", customerId=customer_id) for index in range(51)
    ]

    cursor = org.rep.get(f"/customers/{customer_id}/overview").json()["contacts"]["nextCursor"]

    assert org.rep.list("contacts", customerId=customer_id, cursor=cursor) == contacts[:1]
