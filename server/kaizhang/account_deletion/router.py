from fastapi import APIRouter

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.account_deletion import deletion
from kaizhang.account_deletion.preview import build_deletion_preview
from kaizhang.account_deletion.schemas import DeletionInput, DeletionPreviewOutput

router = APIRouter(prefix="/account/deletion")


@router.get("", tags=["members"])
def get_deletion_preview(access: ReadAccess) -> DeletionPreviewOutput:
    with access.read() as transaction:
        return build_deletion_preview(transaction)


@router.post("", status_code=204)
def delete_account(body: DeletionInput, access: WriteAccess) -> None:
    """`code` comes from `POST /auth/sms/request` for the staff member's own phone."""
    deletion.delete_account(access, body.code)
