import pytest


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis Logistics")
