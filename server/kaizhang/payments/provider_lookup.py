"""Finds the provider of the transaction's store. There is no default or platform account."""

from kaizhang.access.transactions import StoreTransaction
from kaizhang.orders.models import Payment
from kaizhang.payments.credential_encryption import decrypt_credentials
from kaizhang.payments.errors import (
    MerchantAccountChangedError,
    PaymentMethodNotConfiguredError,
    PaymentMethodUnavailableError,
)
from kaizhang.payments.models import PaymentAccount
from kaizhang.payments.provider import PaymentProvider, ProviderMethod
from kaizhang.runtime import Runtime


def find_account(transaction: StoreTransaction, method: ProviderMethod) -> PaymentAccount | None:
    return transaction.session.get(PaymentAccount, (transaction.store.id, method))


def find_provider(runtime: Runtime, method: ProviderMethod, account: PaymentAccount | None) -> PaymentProvider | None:
    credentials = decrypt_credentials(runtime.settings, account) if account else None
    return runtime.services.payment_providers.create_provider(method, credentials)


def get_store_provider(runtime: Runtime, transaction: StoreTransaction, method: ProviderMethod) -> PaymentProvider:
    if not runtime.services.payment_providers.is_available(method):
        raise PaymentMethodUnavailableError(method)
    provider = find_provider(runtime, method, find_account(transaction, method))
    if provider is None:
        raise PaymentMethodNotConfiguredError(method)
    return provider


def get_payment_provider(runtime: Runtime, transaction: StoreTransaction, payment: Payment) -> PaymentProvider:
    """Return the provider that took `payment`. Another merchant's cancel can report success and do nothing."""
    provider = get_store_provider(runtime, transaction, ProviderMethod(payment.method))
    if provider.merchant_id != payment.merchant_id:
        raise MerchantAccountChangedError(payment.id, payment.method)
    return provider
