from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from kaizhang.core.schemas import InputModel, OutputModel, Phone
from kaizhang.core.text import normalize_code
from kaizhang.staff.schemas import StaffOutput
from kaizhang.stores.schemas import StoreOutput

SmsCodeText = Annotated[str, StringConstraints(min_length=1, max_length=16), AfterValidator(normalize_code)]


class SmsRequestInput(InputModel):
    phone: Phone


class SmsRequestOutput(OutputModel):
    resend_after_seconds: int


class SmsVerifyInput(InputModel):
    phone: Phone
    code: SmsCodeText


class TokenOutput(OutputModel):
    token: str


class SignInOutput(TokenOutput):
    staff: StaffOutput | None
    store: StoreOutput | None
    is_new: bool


class SessionOutput(OutputModel):
    staff: StaffOutput
    store: StoreOutput
