"""A store's merchant accounts: reading their keys, storing them and removing them."""

from cryptography.hazmat.primitives.serialization import PrivateFormat
from sqlalchemy import select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.orders.models import Payment, PaymentMethod
from kaizhang.payments import keys
from kaizhang.payments.credential_encryption import encrypt_credentials
from kaizhang.payments.errors import (
    CredentialsRejectedError,
    InvalidKeyError,
    OwnPublicKeyError,
    PaymentAccountInUseError,
    PaymentMethodUnavailableError,
    VerificationUnavailableError,
)
from kaizhang.payments.models import PaymentAccount, ProviderCharge
from kaizhang.payments.provider import (
    AlipayCredentials,
    Credentials,
    ProviderMethod,
    VerificationStatus,
    WechatCredentials,
)
from kaizhang.payments.provider_lookup import find_account, find_provider
from kaizhang.payments.schemas import (
    AlipayAccountInput,
    PaymentAccountOutput,
    PaymentAccountStatus,
    WechatAccountInput,
)
from kaizhang.runtime import Runtime

MERCHANT_ID_SUFFIX_LENGTH = 4

AccountInput = WechatAccountInput | AlipayAccountInput


def describe_account(runtime: Runtime, transaction: StoreTransaction, method: ProviderMethod) -> PaymentAccountOutput:
    account = find_account(transaction, method)
    if not runtime.services.payment_providers.is_available(method):
        status = PaymentAccountStatus.UNAVAILABLE
    elif find_provider(runtime, method, account) is None:
        status = PaymentAccountStatus.NOT_CONFIGURED
    else:
        status = PaymentAccountStatus.READY
    return PaymentAccountOutput(
        method=method,
        status=status,
        merchant_id_suffix=account.merchant_id[-MERCHANT_ID_SUFFIX_LENGTH:] if account else None,
        verified_at=account.verified_at if account else None,
    )


def verify_credentials(runtime: Runtime, method: ProviderMethod, body: AccountInput) -> Credentials:
    """Return the credentials with normalized keys, once the provider has accepted a query signed with them."""
    credentials = _build_credentials(body)
    provider = runtime.services.payment_providers.create_provider(method, credentials)
    if provider is None:
        raise PaymentMethodUnavailableError(method)
    match provider.verify_credentials():
        case VerificationStatus.ACCEPTED:
            return credentials
        case VerificationStatus.REJECTED:
            raise CredentialsRejectedError(method)
        case VerificationStatus.UNREACHABLE:
            raise VerificationUnavailableError(method)


def save_account(
    runtime: Runtime, transaction: StoreTransaction, method: ProviderMethod, credentials: Credentials
) -> None:
    account = find_account(transaction, method)
    if account is None:
        account = PaymentAccount(store_id=transaction.store.id, method=method)
    elif account.merchant_id != credentials.merchant_id:
        # New keys for the same merchant are always accepted: revoked keys may be why a payment is unresolved.
        _check_not_in_use(transaction, method)
    account.merchant_id = credentials.merchant_id
    account.encrypted_credentials = encrypt_credentials(runtime.settings, credentials)
    account.verified_at = transaction.now
    transaction.session.add(account)
    transaction.session.flush()
    transaction.publish("payments")


def remove_account(transaction: StoreTransaction, method: ProviderMethod) -> None:
    if account := find_account(transaction, method):
        _check_not_in_use(transaction, method)
        transaction.session.delete(account)
        transaction.publish("payments")


def _check_not_in_use(transaction: StoreTransaction, method: ProviderMethod) -> None:
    open_payments = (
        select(Payment.id)
        .join(ProviderCharge)
        .where(
            ProviderCharge.store_id == transaction.store.id,
            Payment.method == PaymentMethod(method),
            ProviderCharge.next_check_at.is_not(None) | (Payment.pending_refund_cents > 0),
        )
    )
    if transaction.session.scalar(open_payments.limit(1)):
        raise PaymentAccountInUseError(method)


def _build_credentials(body: AccountInput) -> Credentials:
    try:
        private_key = keys.load_private_key(body.private_key)
    except ValueError as error:
        raise InvalidKeyError("privateKey", str(error)) from error
    try:
        public_key = keys.load_public_key(body.public_key)
    except ValueError as error:
        raise InvalidKeyError("publicKey", str(error)) from error
    if public_key == private_key.public_key():
        raise OwnPublicKeyError
    fields = body.model_dump() | {
        "private_key": keys.format_private_key(private_key, PrivateFormat.PKCS8),
        "public_key": keys.format_public_key(public_key),
    }
    return WechatCredentials(**fields) if isinstance(body, WechatAccountInput) else AlipayCredentials(**fields)
