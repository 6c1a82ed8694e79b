from sqlalchemy import delete

from kaizhang.auth.models import SignIn, SmsCode, SmsLimitLock
from kaizhang.auth.sms_codes import LONGEST_LIMIT_WINDOW
from kaizhang.runtime import Runtime
from kaizhang.scheduling import Job


def delete_expired_auth_rows(runtime: Runtime) -> None:
    now = runtime.services.clock.now()
    for statement in (
        delete(SignIn).where(SignIn.expires_at < now),
        delete(SmsCode).where(SmsCode.created_at < now - LONGEST_LIMIT_WINDOW),
        delete(SmsLimitLock).where(SmsLimitLock.locked_at < now - LONGEST_LIMIT_WINDOW),
    ):
        with runtime.session_factory.begin() as session:
            session.execute(statement)


JOBS = [Job(delete_expired_auth_rows, interval_seconds=3600)]
