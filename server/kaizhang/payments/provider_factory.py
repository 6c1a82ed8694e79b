from dataclasses import dataclass

from kaizhang.payments.adapters.alipay import AlipayProvider
from kaizhang.payments.adapters.wechat import WechatProvider
from kaizhang.payments.provider import (
    AlipayCredentials,
    Credentials,
    PaymentProvider,
    ProviderMethod,
    WechatCredentials,
)


@dataclass(frozen=True)
class RealProviderFactory:
    timeout_seconds: float = 10

    def is_available(self, method: ProviderMethod) -> bool:
        # Bestpay's current API has no public documentation, so it has no adapter.
        return method is not ProviderMethod.BESTPAY

    def create_provider(self, method: ProviderMethod, credentials: Credentials | None) -> PaymentProvider | None:
        if method is ProviderMethod.WECHAT and isinstance(credentials, WechatCredentials):
            return WechatProvider(credentials, self.timeout_seconds)
        if method is ProviderMethod.ALIPAY and isinstance(credentials, AlipayCredentials):
            return AlipayProvider(credentials, self.timeout_seconds)
        return None
