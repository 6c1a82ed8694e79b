from collections import Counter
from datetime import date, timedelta
from random import Random
from uuid import UUID

import pytest
from sqlalchemy import insert

from kaizhang.summaries.models import DailyProductTotal
from tests.support.catalog import create_product
from tests.support.orders import build_line, create_order
from tests.support.reports import get_report

DATES = [date(2027, 1, 8), date(2027, 1, 9), date(2027, 1, 10)]


def sell_products(owner, *products):
    total_cents = sum(product["priceCents"] for product in products)
    create_order(owner, *map(build_line, products), paid={"cash": total_cents})


def insert_daily_totals(runtime, store_id, cents_by_date_and_product):
    shared_values = {"store_id": store_id, "qty_thousandths": 1000}
    rows = [
        {**shared_values, "business_date": day, "product_id": UUID(product_id), "net_cents": cents}
        for (day, product_id), cents in cents_by_date_and_product.items()
    ]
    with runtime.engine.begin() as connection:
        connection.execute(insert(DailyProductTotal), rows)


def test_report_lists_the_ten_largest_amounts(owner):
    sell_products(owner, *(create_product(owner, yuan * 100) for yuan in range(1, 13)))

    amounts = [product["amountCents"] for product in get_report(owner)["topProducts"]]

    assert amounts == [1200, 1100, 1000, 900, 800, 700, 600, 500, 400, 300]


def test_product_that_leads_no_single_day_can_lead_the_period(owner, clock):
    rice = create_product(owner, 400, name="大米")
    for _ in range(3):
        sell_products(owner, rice, *(create_product(owner, 1000) for _ in range(10)))
        clock.advance(timedelta(days=1))

    leader = get_report(owner, "2027-01-10", "2027-01-12")["topProducts"][0]

    assert (leader["name"], leader["amountCents"]) == ("大米", 1200)


def test_product_that_was_not_sold_on_the_typical_day_can_lead_the_period(owner, clock):
    sell_products(owner, create_product(owner, 1200, name="大米"))
    clock.advance(timedelta(days=1))
    sell_products(owner, *(create_product(owner, 1000) for _ in range(10)))

    assert get_report(owner, "2027-01-10", "2027-01-11")["topProducts"][0]["name"] == "大米"


@pytest.mark.parametrize("seed", range(5))
def test_ranking_equals_that_of_the_sums_of_all_products(owner, runtime, seed):
    random = Random(seed)
    product_ids = [create_product(owner, 100)["id"] for _ in range(24)]
    # Small amounts make ties, and a negative one is a day with more refunds than sales.
    daily_cents = {(day, each): random.randint(-5, 20) for day in DATES for each in random.sample(product_ids, 18)}
    insert_daily_totals(runtime, owner.store_id, daily_cents)
    sums = Counter()
    for (_, product_id), cents in daily_cents.items():
        sums[product_id] += cents
    expected = sorted(sums.items(), key=lambda item: (-item[1], item[0]))[:10]

    products = get_report(owner, "2027-01-08", "2027-01-10")["topProducts"]

    assert [(product["productId"], product["amountCents"]) for product in products] == expected


def test_fewer_than_ten_products_are_all_listed(owner, clock):
    sell_products(owner, create_product(owner, 100))
    clock.advance(timedelta(days=1))
    sell_products(owner, create_product(owner, 5000))

    products = get_report(owner, "2027-01-10", "2027-01-11")["topProducts"]

    assert [product["amountCents"] for product in products] == [5000, 100]


def test_product_just_above_the_tenth_is_listed_although_most_of_its_days_are_below_average(owner, runtime):
    rice_id, *other_ids = (create_product(owner, 100)["id"] for _ in range(11))
    rice_cents = {(DATES[0], rice_id): 290, (DATES[1], rice_id): 330, (DATES[2], rice_id): 290}
    insert_daily_totals(runtime, owner.store_id, rice_cents | {(DATES[2], each): 900 for each in other_ids})

    assert get_report(owner, "2027-01-08", "2027-01-10")["topProducts"][0]["amountCents"] == 910


def test_products_with_more_refunded_than_sold_are_ranked_last(owner, runtime):
    product_ids = [create_product(owner, 100)["id"] for _ in range(10)]
    insert_daily_totals(runtime, owner.store_id, {(DATES[2], each): -index for index, each in enumerate(product_ids)})

    assert [product["productId"] for product in get_report(owner)["topProducts"]] == product_ids
