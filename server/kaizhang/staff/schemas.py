from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kaizhang.core.paging import Page
from kaizhang.core.schemas import InputModel, Name, OutputModel, PatchModel, Phone
from kaizhang.staff.models import Permission, Role


def _remove_duplicates(permissions: list[Permission]) -> list[Permission]:
    return list(dict.fromkeys(permissions))


Permissions = Annotated[list[Permission], AfterValidator(_remove_duplicates)]


class StaffInput(InputModel):
    phone: Phone
    name: Name
    permissions: Permissions = Field(default_factory=list)


class StaffPatch(PatchModel):
    name: Name | None = None
    active: bool | None = None
    permissions: Permissions | None = None


class StaffNameOutput(OutputModel):
    id: UUID
    name: str


class StaffOutput(StaffNameOutput):
    store_id: UUID
    phone: str
    role: Role
    permissions: list[Permission]
    active: bool
    created_at: datetime


class StaffPage(Page[StaffOutput]):
    pass


class StaffNamePage(Page[StaffNameOutput]):
    pass
