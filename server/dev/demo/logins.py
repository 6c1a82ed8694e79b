"""The test logins of the demo stores."""

from dev.demo.stores import DEMO_STORES
from kaizhang.core.schemas import OutputModel
from kaizhang.staff.models import Role
from kaizhang.stores.models import Industry


class DemoLogin(OutputModel):
    phone: str
    name: str
    role: Role
    store_name: str
    industry: Industry


DEMO_LOGINS = [
    DemoLogin(phone=phone, name=name, role=role, store_name=store.name, industry=store.industry)
    for store in DEMO_STORES
    for phone, name, role in (
        (store.owner_phone, "店主", Role.OWNER),
        (store.clerk_phone, store.clerk_name, Role.CLERK),
    )
]
