import pytest

from tests.farm_client import create_farm
from tests.routes.populated_farm import populate_farm


@pytest.fixture
def ids(farm, sign_in):
    return populate_farm(farm, sign_in)


@pytest.fixture
def other_farm(sign_in, set_subscription):
    """The farm of another subscribed owner."""
    owner = sign_in("other-owner@example.com")
    set_subscription(owner, is_active=True)
    return create_farm(owner)
