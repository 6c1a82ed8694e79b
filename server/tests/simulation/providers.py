from dataclasses import dataclass

from dev.fake_providers import UNREACHABLE_DIGIT, FakeProvider
from kaizhang.payments.provider import ChargeStatus, RefundResult, RefundStatus, Trade
from tests.support.refund_faults import NO_ANSWER


@dataclass(eq=False)
class RefundScript:
    """How the providers treat one refund. While it is held, they answer no request or query about it."""

    is_held: bool = False
    is_request_lost: bool = False
    refusing_methods: frozenset[str] = frozenset()


class ScriptedProvider(FakeProvider):
    def __init__(self, method, clock):
        super().__init__(method, clock)
        self.method = method
        # The script of the next refund number that this provider sees.
        self.next_script = RefundScript()
        self.scripts = {}
        self.amounts_by_order_number = {}
        self.unreachable_trades = []

    def charge(self, request):
        number = request.trade.order_number
        assert number not in self.trades, f"trade {number} was charged twice"
        self.amounts_by_order_number[number] = request.trade.amount_cents
        result = super().charge(request)
        if request.payment_code.endswith(UNREACHABLE_DIGIT):
            self.unreachable_trades.append(self.trades[number])
        return result

    def end_outage(self):
        """Reveal that every charge sent during the outage did debit the customer."""
        while self.unreachable_trades:
            self.unreachable_trades.pop().outcome_digit = "0"

    def refund_charge(self, request):
        script = self.scripts.setdefault(request.refund_number, self.next_script)
        is_refused = self.method in script.refusing_methods
        if not is_refused and not (script.is_held and script.is_request_lost):
            self.refunds[request.refund_number] = request
        if script.is_held:
            return NO_ANSWER
        return RefundResult(RefundStatus.FAILED if is_refused else RefundStatus.SUCCEEDED)

    def query_refund(self, request):
        return NO_ANSWER if self.scripts[request.refund_number].is_held else super().query_refund(request)

    def calculate_balance(self):
        trades = [Trade(number, amount) for number, amount in self.amounts_by_order_number.items()]
        charged = sum(each.amount_cents for each in trades if self.query_charge(each).status is ChargeStatus.SUCCEEDED)
        return charged - sum(refund.amount_cents for refund in self.refunds.values())
