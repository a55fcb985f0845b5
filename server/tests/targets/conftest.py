import pytest
import time_machine

from tests.support.targets import NOW, create_target


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel(NOW):
        yield


@pytest.fixture
def north_target(org):
    return create_target(org.manager, org.north_id)
