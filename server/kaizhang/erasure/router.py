from uuid import UUID

from fastapi import APIRouter

from kaizhang.access.dependencies import WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.erasure import members

router = APIRouter(tags=["members"])


@router.delete("/members/{member_id}", status_code=204)
def erase_member(member_id: UUID, access: WriteAccess) -> None:
    with access.write(OWNER) as transaction:
        members.erase_member(transaction, member_id)
