from fastapi import APIRouter, BackgroundTasks

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.account_deletion import deletion
from kaizhang.account_deletion.jobs import purge_store_batch
from kaizhang.account_deletion.preview import build_deletion_preview
from kaizhang.account_deletion.schemas import DeletionInput, DeletionPreviewOutput

router = APIRouter(prefix="/account/deletion")


@router.get("", tags=["members"])
def get_deletion_preview(access: ReadAccess) -> DeletionPreviewOutput:
    with access.read() as transaction:
        return build_deletion_preview(transaction)


@router.post("", status_code=204)
def delete_account(body: DeletionInput, access: WriteAccess, background_tasks: BackgroundTasks) -> None:
    """`code` comes from `POST /auth/sms/request` for the staff member's own phone."""
    deletion.delete_account(access, body.code)
    # The first batch does not wait for the job. After a clerk's deletion it finds no deleted store.
    background_tasks.add_task(purge_store_batch, access.runtime, access.store_id)
