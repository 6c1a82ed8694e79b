from fastapi import APIRouter

from kaizhang.access.dependencies import CurrentClaims, ReadAccess, WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.runtime import CurrentRuntime
from kaizhang.stores.errors import MailNotConfiguredError
from kaizhang.stores.schemas import StoreInput, StoreOutput, StorePatch, StoreSetupOutput
from kaizhang.stores.setup import set_up_store

router = APIRouter(prefix="/stores", tags=["store"])

NULLABLE_SETTINGS = frozenset({"report_email", "scale_label_layout"})


@router.post("", status_code=201)
def create_store(body: StoreInput, claims: CurrentClaims, runtime: CurrentRuntime) -> StoreSetupOutput:
    return set_up_store(runtime, claims, body)


@router.get("/current")
def get_store(access: ReadAccess) -> StoreOutput:
    with access.read() as transaction:
        return StoreOutput.model_validate(transaction.store)


@router.patch("/current")
def update_store(body: StorePatch, access: WriteAccess) -> StoreOutput:
    with access.write(OWNER) as transaction:
        if body.report_email not in (None, transaction.store.report_email) and access.runtime.services.mailer is None:
            raise MailNotConfiguredError
        for name, value in body.get_changes(NULLABLE_SETTINGS).items():
            setattr(transaction.store, name, value)
        transaction.publish("store")
        return StoreOutput.model_validate(transaction.store)
