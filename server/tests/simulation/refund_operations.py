"""Random refunds and cancellations, and the passing of time in which the jobs resolve what is open."""

from datetime import timedelta
from fractions import Fraction

from kaizhang.payments.jobs import reconcile_due_payments
from kaizhang.refunds.jobs import cancel_abandoned_orders, resume_pending_refunds
from tests.simulation.checks import check_order, check_report, check_stock
from tests.simulation.entities import PROVIDER_METHODS
from tests.simulation.order_operations import choose_pending_order, format_qty
from tests.simulation.providers import RefundScript
from tests.support.api_client import ApiClient, generate_client_ref

# The shortest step exceeds every retry delay, so each job run finds every open payment and refund due.
TIME_STEPS_MINUTES = (11, 11, 45, 300)
MAX_HELD_REFUND_COUNT = 3


def submit_refund(store, order, path, body, start_model_refund):
    script = RefundScript(
        is_held=len(store.held_refunds) < MAX_HELD_REFUND_COUNT and store.flip_coin(),
        is_request_lost=store.flip_coin(),
        refusing_methods=frozenset(method for method in PROVIDER_METHODS if store.flip_coin(0.3)),
    )
    for provider in store.providers.values():
        provider.next_script = script

    def apply_to_model():
        refund = start_model_refund()
        if script.is_held and refund.provider_methods:
            store.held_refunds.append((refund, script))
        else:
            finish_refund(store, refund, script)

    store.send_request(path, body, apply_to_model)
    check_order(store, order)


def finish_refund(store, refund, script):
    action = "cancellation" if refund.order.status == "failed" else "refund"
    outcome = "refused by a provider" if refund.provider_methods & script.refusing_methods else "succeeded"
    store.outcome_counts[f"{action} of {refund.order.kind} {outcome}"] += 1
    store.model.finish_refund(refund, script.refusing_methods)


def choose_refund_order(store):
    is_any_order = store.flip_coin(0.1)
    orders = [each for each in store.recent_orders if is_any_order or each.status in ("paid", "partially_refunded")]
    return store.random.choice(orders) if orders else None


def refund_lines(store):
    """Refund some lines or, as for an order without lines, all that remains."""
    order = choose_refund_order(store)
    if order is None:
        return
    qty_by_line = {line: choose_refund_qty(store, line) for line in order.lines if store.flip_coin(0.4)}
    lines = [{"orderLineId": line.id, "qty": format_qty(qty)} for line, qty in qty_by_line.items()]
    restock = store.flip_coin()
    body = {"clientRef": generate_client_ref(), "lines": lines or None, "restock": restock}
    path = f"/orders/{order.id}/refunds"
    submit_refund(store, order, path, body, lambda: store.model.refund_lines(order, qty_by_line, restock))


def choose_refund_qty(store, line):
    if line.card:
        return Fraction(store.random.randint(1, int(line.qty)))
    return line.qty if store.flip_coin() else Fraction(store.random.randint(1, int(line.qty * 1000)), 1000)


def refund_amount(store):
    order = choose_refund_order(store)
    if order is None or not order.payments:
        return
    payment = store.random.choice(order.payments)
    amount = store.random.choice([payment.refundable, store.random.randint(0, payment.amount)]) or 1
    body = {"clientRef": generate_client_ref(), "amountCents": amount}
    path = f"/payments/{payment.id}/refund"
    submit_refund(store, order, path, body, lambda: store.model.refund_amount(order, payment, amount))


def cancel_order(store):
    if order := choose_pending_order(store):
        submit_refund(store, order, f"/orders/{order.id}/cancel", None, lambda: store.model.cancel_order(order))


def advance_time(store):
    model = store.model
    previous_day = model.today
    model.clock.advance(timedelta(minutes=store.random.choice(TIME_STEPS_MINUTES)))
    if model.today != previous_day:
        # A token lasts 30 days, and a long run spans more.
        store.owner = ApiClient.sign_in(store.owner.http, store.runtime, store.owner.staff["phone"])
        check_report(store, previous_day)
        check_stock(store)

    open_orders = [order for order in store.pending_orders if order.status == "pending"]
    resolve_payments(store, open_orders)
    abandon_orders(store, open_orders)
    resolve_oldest_refund(store)
    for order in open_orders:
        check_order(store, order)
    store.pending_orders = [order for order in open_orders if order.status == "pending"]


def resolve_payments(store, orders):
    for provider in store.providers.values():
        provider.end_outage()
    reconcile_due_payments(store.runtime)
    for order in orders:
        for payment in order.payments:
            if payment.state == "open" and payment.succeeds_later:
                store.model.succeed_payment(order, payment)
            elif payment.state == "open":
                payment.state = "failed"


def abandon_orders(store, orders):
    cancel_abandoned_orders(store.runtime)
    cutoff = store.model.clock.now() - timedelta(minutes=15)
    for order in orders:
        if order.status == "pending" and order.due == order.total and order.created_at <= cutoff:
            store.model.fail_order(order)
            store.outcome_counts["abandoned order"] += 1


def resolve_oldest_refund(store):
    """One at a time: the job's threads finish in any order, and two refunds can compete for one member's debt."""
    refund, script = store.held_refunds.pop(0) if store.held_refunds else (None, RefundScript())
    script.is_held = False
    resume_pending_refunds(store.runtime)
    if refund:
        finish_refund(store, refund, script)
        check_order(store, refund.order)
