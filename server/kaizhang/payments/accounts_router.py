from functools import partial

from fastapi import APIRouter

from kaizhang.access.dependencies import ReadAccess, StoreAccess, WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.payments import accounts
from kaizhang.payments.errors import VerificationUnavailableError
from kaizhang.payments.provider import ProviderMethod
from kaizhang.payments.provider_tasks import run_provider_task
from kaizhang.payments.schemas import AlipayAccountInput, PaymentAccountOutput, PaymentAccountPage, WechatAccountInput

router = APIRouter(prefix="/payment-accounts")


@router.get("")
def list_payment_accounts(access: ReadAccess) -> PaymentAccountPage:
    with access.read() as transaction:
        items = [accounts.describe_account(access.runtime, transaction, method) for method in ProviderMethod]
        return PaymentAccountPage(items=items, next_cursor=None)


@router.put("/wechat")
async def save_wechat_account(body: WechatAccountInput, access: ReadAccess) -> PaymentAccountOutput:
    return await _verify_and_save(access, ProviderMethod.WECHAT, body)


@router.put("/alipay")
async def save_alipay_account(body: AlipayAccountInput, access: ReadAccess) -> PaymentAccountOutput:
    return await _verify_and_save(access, ProviderMethod.ALIPAY, body)


@router.delete("/{method}", status_code=204)
def remove_payment_account(method: ProviderMethod, access: WriteAccess) -> None:
    with access.write(OWNER) as transaction:
        accounts.remove_account(transaction, method)


async def _verify_and_save(
    access: StoreAccess, method: ProviderMethod, body: accounts.AccountInput
) -> PaymentAccountOutput:
    await access.check_requirement(OWNER)
    credentials = await run_provider_task(method, partial(accounts.verify_credentials, access.runtime, method, body))
    if credentials is None:
        raise VerificationUnavailableError(method)

    def save_account() -> PaymentAccountOutput:
        with access.write(OWNER) as transaction:
            accounts.save_account(access.runtime, transaction, method, credentials)
            return accounts.describe_account(access.runtime, transaction, method)

    return await access.run_queued(save_account)
