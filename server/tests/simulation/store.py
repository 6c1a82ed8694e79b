"""One store on the real server, beside the model that predicts it."""

from collections import Counter, deque
from fractions import Fraction
from random import Random

from kaizhang.payments.provider import ProviderMethod
from tests.simulation import order_model
from tests.simulation.entities import Member, Plan, Product, RefusalError
from tests.simulation.providers import ScriptedProvider
from tests.simulation.refund_model import RefundModel
from tests.support import orders as api
from tests.support.api_client import ApiClient, get_error, read_body
from tests.support.catalog import create_product
from tests.support.members import create_member

PRODUCT_COUNT = 8
ACTIVE_MEMBER_COUNT = 4
RECENT_ITEM_COUNT = 12
LOST_REPLY_PROBABILITY = 0.1
CARD_VALID_DAYS = 2


def get_refusal_codes(apply_to_model):
    try:
        apply_to_model()
    except RefusalError as refusal:
        return refusal.codes
    return None


class SimulatedStore:
    def __init__(self, http, runtime, seed):
        self.runtime = runtime
        self.random = Random(seed)
        self.model = RefundModel(runtime.services.clock)
        self.providers = runtime.services.payment_providers.providers
        self.providers.update({method: ScriptedProvider(method, runtime.services.clock) for method in ProviderMethod})
        self.owner = ApiClient.register(http, runtime)
        self.outcome_counts = Counter()

        self.members = [Member(create_member(self.owner)["id"]) for _ in range(ACTIVE_MEMBER_COUNT)]
        self.recent_orders = deque(maxlen=RECENT_ITEM_COUNT)
        self.recent_requests = deque(maxlen=RECENT_ITEM_COUNT)
        self.pending_orders = []
        self.held_refunds = []
        self.create_catalog()

    def create_catalog(self):
        owner = self.owner
        owner.patch("/stores/current", {"pointsPerYuan": order_model.POINTS_PER_YUAN, "externalPaymentsEnabled": True})
        category_id = owner.post("/categories", {"name": "特价"})["id"]
        api.create_campaign(owner, "discount", discountPct=order_model.CAMPAIGN_PCT, categoryIds=[category_id])
        minimum, bonus = order_model.TOPUP_CAMPAIGN_MINIMUM, order_model.TOPUP_CAMPAIGN_BONUS
        api.create_campaign(owner, "topup_bonus", minTopupCents=minimum, bonusCents=bonus)

        self.products = []
        for index in range(PRODUCT_COUNT):
            price, stock = self.random.randint(1, 4000), "100" if index % 3 else None
            product = create_product(owner, price, stock=stock, categoryId=category_id if index % 2 else None)
            self.products.append(Product(product["id"], price, bool(index % 2), stock and Fraction(stock)))
        self.service = self.products[0]

        topup = api.create_plan(owner, "stored_value", 10000, bonusCents=1999)
        discount = api.create_plan(owner, "discount", 2900, discountPct=12, validDays=CARD_VALID_DAYS)
        visit = api.create_plan(
            owner, "visit", 10000, visits=3, serviceProductIds=[self.service.id], validDays=CARD_VALID_DAYS
        )
        self.topup_plan = Plan(topup["id"], 10000, bonus=1999)
        self.card_plans = [
            Plan(discount["id"], 2900, discount_pct=12, valid_days=CARD_VALID_DAYS),
            Plan(visit["id"], 10000, visits=3, valid_days=CARD_VALID_DAYS),
        ]

    def flip_coin(self, probability=0.5):
        return self.random.random() < probability

    def choose_member(self):
        return self.random.choice(self.members[-ACTIVE_MEMBER_COUNT:])

    def send_request(self, path, body, apply_to_model):
        """Post to the server and apply to the model. Return the reply, or None if both refuse."""
        # A cancellation has no body and no clientRef: its repeat deliberately retries a refused refund.
        if body and self.flip_coin(LOST_REPLY_PROBABILITY):
            self.owner.request("POST", path, body)
            self.outcome_counts["lost reply"] += 1
        response = self.owner.request("POST", path, body)
        if refusal_codes := get_refusal_codes(apply_to_model):
            status, code = get_error(response)
            assert (status, code in refusal_codes) == (409, True), f"expected {refusal_codes}, got {response.text}"
            self.outcome_counts[f"refused: {code}"] += 1
            return None
        reply = read_body(response)
        if body:
            self.recent_requests.append((path, body, reply["id"]))
        return reply
