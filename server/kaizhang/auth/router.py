from fastapi import APIRouter, Request

from kaizhang.access.dependencies import CurrentClaims, ReadAccess, WriteAccess
from kaizhang.auth import sign_ins, sms_codes
from kaizhang.auth.models import SignIn
from kaizhang.auth.schemas import (
    SessionOutput,
    SignInOutput,
    SmsRequestInput,
    SmsRequestOutput,
    SmsVerifyInput,
    TokenOutput,
)
from kaizhang.runtime import CurrentRuntime

router = APIRouter(prefix="/auth")


@router.post("/sms/request")
def request_sms_code(body: SmsRequestInput, request: Request, runtime: CurrentRuntime) -> SmsRequestOutput:
    sms_codes.send_sms_code(runtime, body.phone, request.client.host if request.client else "unknown")
    return SmsRequestOutput(resend_after_seconds=int(sms_codes.RESEND_INTERVAL.total_seconds()))


@router.post("/sms/verify")
def verify_sms_code(body: SmsVerifyInput, runtime: CurrentRuntime) -> SignInOutput:
    sms_codes.consume_sms_code(runtime, body.phone, body.code)
    return sign_ins.create_sign_in(runtime, body.phone)


@router.get("/session", tags=["store", "staff"])
def get_session(access: ReadAccess) -> SessionOutput:
    with access.read() as transaction:
        return SessionOutput.model_validate(transaction)


@router.post("/renew")
def renew_token(access: WriteAccess) -> TokenOutput:
    with access.write() as transaction:
        sign_in = transaction.session.get_one(SignIn, access.sign_in_id)
        return TokenOutput(token=sign_ins.issue_token(access.runtime, sign_in, transaction.staff))


@router.post("/sign-out", status_code=204)
def sign_out(claims: CurrentClaims, runtime: CurrentRuntime) -> None:
    with runtime.session_factory.begin() as session:
        sign_ins.revoke_sign_in(session, claims.sign_in_id)
