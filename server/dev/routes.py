"""Routes of the dev entry only."""

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Body

from dev.demo.logins import DEMO_LOGINS, DemoLogin
from dev.fakes import FakeSmsGateway, OffsetClock
from kaizhang.auth.schemas import SignInOutput, SmsRequestInput
from kaizhang.auth.sign_ins import create_sign_in
from kaizhang.core.errors import NotFoundError
from kaizhang.core.schemas import Phone
from kaizhang.runtime import CurrentRuntime


def create_dev_router(sms_gateway: FakeSmsGateway, clock: OffsetClock) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/sms/{phone}")
    def get_last_sms_code(phone: Phone) -> dict[str, str]:
        if phone not in sms_gateway.last_code_by_phone:
            raise NotFoundError("SMS code for phone", phone)
        return {"code": sms_gateway.last_code_by_phone[phone]}

    @router.get("/logins")
    def list_demo_logins() -> dict[str, list[DemoLogin]]:
        return {"items": DEMO_LOGINS}

    @router.post("/sign-in")
    def sign_in_without_code(body: SmsRequestInput, runtime: CurrentRuntime) -> SignInOutput:
        return create_sign_in(runtime, body.phone)

    @router.post("/clock/advance", status_code=204)
    def advance_clock(seconds: Annotated[int, Body(embed=True)]) -> None:
        clock.advance(timedelta(seconds=seconds))

    return router
