from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kaizhang.core.paging import Page
from kaizhang.core.schemas import InputModel, OutputModel, PositiveCents
from kaizhang.orders.input_schemas import PaymentAmountInput
from kaizhang.orders.schemas import PaymentOutput
from kaizhang.payments.provider import ProviderMethod

KeyText = Annotated[str, StringConstraints(min_length=1, max_length=8000)]


class PaymentInput(PaymentAmountInput):
    client_ref: UUID | None = None
    amount_cents: PositiveCents
    code: str | None = Field(None, max_length=100, repr=False, description="The customer's code, for scan-to-pay.")


class PaymentClosureInput(InputModel):
    reason: str = Field(min_length=1, max_length=200)


class UnresolvedPaymentPage(Page[PaymentOutput]):
    pass


class AccountKeysInput(InputModel):
    private_key: KeyText = Field(repr=False, description="The merchant's RSA key, as PKCS#1 or PKCS#8.")
    public_key: KeyText = Field(repr=False, description="The provider's RSA key, not the merchant's.")


class WechatAccountInput(AccountKeysInput):
    merchant_id: str = Field(pattern=r"^[0-9]{8,32}$")
    app_id: str = Field(pattern=r"^[0-9A-Za-z]{8,32}$")
    certificate_serial_number: str = Field(pattern=r"^[0-9A-Fa-f]{16,64}$")
    public_key_id: str = Field(pattern=r"^PUB_KEY_ID_[0-9A-Za-z]{1,64}$")
    api_v3_key: str = Field(pattern=r"^[!-~]{32}$", repr=False)


class AlipayAccountInput(AccountKeysInput):
    app_id: str = Field(pattern=r"^[0-9]{16,32}$")


class PaymentAccountStatus(StrEnum):
    READY = auto()
    NOT_CONFIGURED = auto()
    UNAVAILABLE = auto()


class PaymentAccountOutput(OutputModel):
    method: ProviderMethod
    status: PaymentAccountStatus
    merchant_id_suffix: str | None = Field(description="The last 4 characters of the stored merchant or app id.")
    verified_at: datetime | None


class PaymentAccountPage(Page[PaymentAccountOutput]):
    pass
