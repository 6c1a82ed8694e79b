from dataclasses import asdict, dataclass

from pydantic.alias_generators import to_camel

from tests.payments.gateways.base import FakeGateway
from tests.support.api_client import ApiClient
from tests.support.payments import scan_code


def build_account(gateway, **fields):
    return {to_camel(name): value for name, value in asdict(gateway.credentials).items()} | fields


def request_account(client, gateway, **fields):
    return client.request("PUT", f"/payment-accounts/{gateway.method}", build_account(gateway, **fields))


@dataclass
class Merchant:
    """A store whose owner has entered the credentials of a fake gateway."""

    owner: ApiClient
    gateway: FakeGateway

    @classmethod
    def connect(cls, owner, gateway):
        owner.put(f"/payment-accounts/{gateway.method}", build_account(gateway))
        gateway.calls.clear()
        return cls(owner, gateway)

    def scan_code(self, order=None, trade_state="paid"):
        self.gateway.new_trade_state = trade_state
        return scan_code(self.owner, self.gateway.payment_code, order, method=self.gateway.method)
