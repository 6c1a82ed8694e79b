"""The test logins of the demo stores."""

from kaizhang.core.schemas import OutputModel
from kaizhang.staff.models import Role
from kaizhang.stores.models import Industry


class DemoLogin(OutputModel):
    phone: str
    name: str
    role: Role
    store_name: str
    industry: Industry


DEMO_LOGINS: list[DemoLogin] = []
