"""One-time codes: their rate limits, delivery and verification."""

import hmac
import ipaddress
import math
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from kaizhang.auth.errors import SmsCodeExpiredError, SmsRateLimitError, SmsUnavailableError, WrongSmsCodeError
from kaizhang.auth.models import SmsCode, SmsLimitLock
from kaizhang.core.models import generate_id
from kaizhang.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=5)
MAX_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(minutes=1)
LONGEST_LIMIT_WINDOW = timedelta(days=1)
PHONE_LIMITS = {LONGEST_LIMIT_WINDOW: 10, timedelta(hours=1): 5, RESEND_INTERVAL: 1}
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def send_sms_code(runtime: Runtime, phone: str, client_host: str) -> None:
    client_address = _normalize_client_address(client_host)
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_id = generate_id()
    address_limits = {timedelta(hours=1): runtime.settings.sms_hourly_limit_per_address}
    now = runtime.services.clock.now()
    with runtime.session_factory.begin() as session:
        _check_limits(session, SmsCode.client_address, client_address, address_limits, now)
        _check_limits(session, SmsCode.phone, phone, PHONE_LIMITS, now)
        code_hash = _hash_code(runtime, phone, code)
        session.add(
            SmsCode(id=code_id, phone=phone, client_address=client_address, code_hash=code_hash, created_at=now)
        )
    try:
        runtime.services.sms_gateway.send_code(phone, code, int(CODE_LIFETIME.total_seconds()))
    except SmsUnavailableError:
        # An undelivered code must not use up the phone's limit, or the merchant could not retry.
        with runtime.session_factory.begin() as session:
            session.execute(delete(SmsCode).where(SmsCode.id == code_id))
        raise


def _normalize_client_address(host: str) -> str:
    """An IPv6 subscriber holds a whole network, which counts as one address. `host` can be any text of a proxy."""
    try:
        address = ipaddress.ip_address(host)
    except ValueError:
        return "unknown"
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    return str(
        address.ipv4_mapped or ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


def _check_limits(
    session: Session, column: InstrumentedAttribute[str], subject: str, limits: dict[timedelta, int], now: datetime
) -> None:
    # The upsert locks the subject's row, so concurrent requests count in turn.
    session.execute(insert(SmsLimitLock).values(subject=subject, locked_at=now).on_duplicate_key_update(locked_at=now))
    sent_times = session.scalars(
        select(SmsCode.created_at)
        .where(column == subject, SmsCode.created_at > now - max(limits))
        .order_by(SmsCode.created_at.desc())
    ).all()
    for window, limit in limits.items():
        if len(sent_times) >= limit and sent_times[limit - 1] > now - window:
            retry_after = sent_times[limit - 1] + window - now
            raise SmsRateLimitError(limit, int(window.total_seconds()), math.ceil(retry_after.total_seconds()))


def consume_sms_code(runtime: Runtime, phone: str, code: str) -> None:
    """Use up the phone's newest code, or raise. Has its own transaction, so that a failed attempt is counted."""
    now = runtime.services.clock.now()
    with runtime.session_factory.begin() as session:
        stored = session.scalar(
            select(SmsCode).where(SmsCode.phone == phone).order_by(SmsCode.created_at.desc()).limit(1).with_for_update()
        )
        if stored is None or not _is_usable(stored, now):
            raise SmsCodeExpiredError
        if hmac.compare_digest(stored.code_hash, _hash_code(runtime, phone, code)):
            stored.is_used = True
            return
        stored.failed_attempt_count += 1
    raise WrongSmsCodeError(MAX_ATTEMPTS - stored.failed_attempt_count)


def _is_usable(stored: SmsCode, now: datetime) -> bool:
    return not stored.is_used and stored.failed_attempt_count < MAX_ATTEMPTS and now < stored.created_at + CODE_LIFETIME


def _hash_code(runtime: Runtime, phone: str, code: str) -> bytes:
    key = runtime.settings.token_secret.get_secret_value().encode()
    return hmac.digest(key, f"sms:{phone}:{code}".encode(), "sha256")
