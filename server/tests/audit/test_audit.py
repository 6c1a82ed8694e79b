import os
import subprocess
import sys
from datetime import date, timedelta

import pytest
from sqlalchemy import delete, update

from dev.databases import SERVER_DIRECTORY
from kaizhang.audit.stores import audit_store
from kaizhang.catalog.models import Product
from kaizhang.members.models import Member
from kaizhang.orders.models import Order, OrderKind, OrderLine, OrderStatus, Payment, PaymentStatus
from kaizhang.refunds.models import RefundPart
from kaizhang.summaries.models import DailyProductTotal, DailyTotal, Metric
from tests.support.catalog import create_product
from tests.support.members import create_member, return_balance_in_cash
from tests.support.orders import build_line, create_order, refund_order, select_line, top_up

IS_SALE = Order.kind == OrderKind.SALE
IS_TOPUP_TOTAL = DailyTotal.metric == Metric.TOPUP
CORRUPTIONS = [
    (update(Member).values(balance_cents=Member.balance_cents + 1), "member", "balance_cents"),
    (update(Member).values(debt_cents=Member.debt_cents + 1), "member", "debt_cents"),
    (update(Member).values(points=Member.points + 1), "member", "points"),
    (update(Product).values(stock_thousandths=None), "product", "stock_thousandths"),
    (update(Order).where(IS_SALE).values(status=OrderStatus.PENDING), "order", "status"),
    (update(Order).where(IS_SALE).values(business_date=date(2027, 1, 1)), "order", "business_date"),
    (update(OrderLine).values(net_cents=OrderLine.net_cents + 1), "order", "total_cents"),
    (update(OrderLine).values(unit_price_cents=1), "order", "line_cents"),
    (update(OrderLine).values(refunded_qty_thousandths=0), "order", "refunded_qty_thousandths"),
    (update(Payment).values(status=PaymentStatus.FAILED), "order", "paid_cents"),
    (update(Payment).values(refunded_cents=0), "payment", "refunded_cents"),
    (update(RefundPart).values(amount_cents=1), "refund", "amount_cents"),
    (update(DailyTotal).where(IS_TOPUP_TOTAL).values(value=1), "summary", "topup"),
    (update(DailyTotal).where(IS_TOPUP_TOTAL).values(business_date=date(2027, 1, 1)), "summary", "topup"),
    (delete(DailyProductTotal), "summary", "net_cents"),
]


@pytest.fixture(autouse=True)
def trade_for_three_days(owner, clock):
    member = create_member(owner)
    top_up(owner, member, 10000, 2000)
    line = build_line(create_product(owner, 1500, stock="10", costCents=900), "3")
    order = create_order(owner, line, member=member, paid={"stored_value": 2000, "on_account": 2500})
    clock.advance(timedelta(days=1))
    refund_order(owner, order, lines=[select_line(order, 0)], restock=True)
    clock.advance(timedelta(days=1))
    return_balance_in_cash(owner, member, 10000, 8000)


def corrupt_rows(runtime, owner, statement):
    with runtime.engine.begin() as connection:
        connection.execute(statement.where(statement.table.c.store_id == owner.store_id))


def run_audit_command(database_url, store_id):
    return subprocess.run(
        [sys.executable, "-m", "kaizhang.audit", "--store", str(store_id)],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize(
    ("statement", "subject", "field"), CORRUPTIONS, ids=[f"{subject} {field}" for _, subject, field in CORRUPTIONS]
)
def test_corrupted_row_is_reported(runtime, owner, statement, subject, field):
    corrupt_rows(runtime, owner, statement)

    discrepancies = audit_store(runtime.engine, owner.store_id)

    assert (subject, field) in {(each.subject.split()[0], each.field.split()[0]) for each in discrepancies}


def test_command_exits_with_status_0_for_a_consistent_store(database_url, owner):
    result = run_audit_command(database_url, owner.store_id)

    assert (result.returncode, result.stdout) == (0, "Stores audited: 1. Discrepancies: 0.\n")


def test_command_prints_a_discrepancy_and_exits_with_status_1(database_url, runtime, owner):
    corrupt_rows(runtime, owner, update(Member).values(debt_cents=7))

    result = run_audit_command(database_url, owner.store_id)

    assert result.returncode == 1
    assert "debt_cents is 7, expected 1000" in result.stdout
