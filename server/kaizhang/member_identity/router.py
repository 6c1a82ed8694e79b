from uuid import UUID

from fastapi import APIRouter

from kaizhang.access.dependencies import WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.member_identity import erasure, identifiers
from kaizhang.members import profiles
from kaizhang.members.lookup import get_member
from kaizhang.members.outputs import build_detail_output
from kaizhang.members.schemas import MemberDetailOutput, MemberPatch

router = APIRouter(tags=["members"])


@router.patch("/members/{member_id}")
def update_member(member_id: UUID, body: MemberPatch, access: WriteAccess) -> MemberDetailOutput:
    with access.write() as transaction:
        member = get_member(transaction, member_id)
        identifiers.check_identifier_change(transaction, member, body)
        profiles.update_member(transaction, member, body)
        return build_detail_output(transaction, member)


@router.delete("/members/{member_id}", status_code=204)
def erase_member(member_id: UUID, access: WriteAccess) -> None:
    with access.write(OWNER) as transaction:
        erasure.erase_member(transaction, member_id)
