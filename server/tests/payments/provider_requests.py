"""The trade that the adapter tests charge and refund."""

from kaizhang.payments.provider import ChargeRequest, ProviderMethod, RefundRequest, Trade
from kaizhang.payments.provider_factory import RealProviderFactory

ORDER_NUMBER = "A1B2C3D4E5F6A1B2C3D4E5F6A1B2C3"
TRADE = Trade(ORDER_NUMBER, 1250)
REFUND = RefundRequest(TRADE, "R0001", 405)


def create_adapter(gateway, credentials=None, timeout_seconds=10):
    factory = RealProviderFactory(timeout_seconds)
    return factory.create_provider(ProviderMethod(gateway.method), credentials or gateway.credentials)


def send_charge(gateway, store_name="鲜果园", **adapter_options):
    request = ChargeRequest(TRADE, gateway.payment_code, store_name, "store01")
    return create_adapter(gateway, **adapter_options).charge(request)
