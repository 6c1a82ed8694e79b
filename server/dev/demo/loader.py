"""Loads the demo stores that the database lacks, replaying their past days on a fixed clock."""

from concurrent.futures import ProcessPoolExecutor
from contextlib import nullcontext
from datetime import UTC, date, datetime, timedelta
from random import Random

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.demo.catalog import create_catalog
from dev.demo.client import DemoClient
from dev.demo.members import create_campaigns, create_coupons, create_members
from dev.demo.sales import SaleGenerator
from dev.demo.stores import DEMO_STORES, DemoStore
from dev.fake_providers import FakeProviderFactory
from dev.fakes import FakeSmsGateway, FixedClock
from kaizhang.app import create_app
from kaizhang.core.clock import get_business_date, get_day_start
from kaizhang.core.database import create_database_engine
from kaizhang.events.bus import EventBus
from kaizhang.runtime import Runtime, Services
from kaizhang.settings import Settings
from kaizhang.staff.models import Staff

OPENING_TIME = timedelta(hours=8)
BUSINESS_HOURS = timedelta(hours=13)
OPENING_CASH_CENTS = 20000
STORE_SETTINGS = {
    "receiptFooter": "谢谢惠顾，欢迎再来",
    "prepaymentTerms": "储值余额长期有效，未用本金可随时退还，赠送金额不折现。",
    "scaleLabelLayout": "FFWWWWWNNNNNC",
}


def load_demo_data(settings: Settings) -> None:
    stores = _list_missing_stores(settings)
    if not stores:
        return
    # The first store has more history than all the others together, so a second process loads those meanwhile.
    with ProcessPoolExecutor(1) as executor:
        other_stores = executor.submit(_load_stores, settings, stores[1:])
        _load_stores(settings, stores[:1])
    other_stores.result()


def _list_missing_stores(settings: Settings) -> list[DemoStore]:
    engine = create_database_engine(settings.database_url)
    statement = select(Staff.active_phone).where(Staff.active_phone.in_(store.owner_phone for store in DEMO_STORES))
    with engine.connect() as connection:
        active_phones = set(connection.scalars(statement))
    engine.dispose()
    return [store for store in DEMO_STORES if store.owner_phone not in active_phones]


def _load_stores(settings: Settings, stores: list[DemoStore]) -> None:
    now = datetime.now(UTC)
    clock = FixedClock(now)
    app = create_app(settings, Services(clock, FakeSmsGateway(), FakeProviderFactory(clock), EventBus(), mailer=None))
    runtime: Runtime = app.state.runtime
    # No job may run: on this clock, the other process's pending orders would look abandoned.
    app.router.lifespan_context = lambda _: nullcontext()
    # Outside a `with` block, the client would start an event loop and its threads for every request.
    with TestClient(app) as http:
        for store in stores:
            print(f"Loading the demo store {store.name}", flush=True)
            clock.set_time(get_day_start(get_business_date(now) - timedelta(days=store.day_count)))
            owner = DemoClient(http, runtime, store.owner_phone)
            owner.post("/stores", name=store.name, industry=store.industry)
            owner.sign_in()
            owner.post("/staff", phone=store.clerk_phone, name=store.clerk_name)
            _fill_store(store, owner, DemoClient(http, runtime, store.clerk_phone), clock, now)
    runtime.engine.dispose()


def _fill_store(store: DemoStore, owner: DemoClient, clerk: DemoClient, clock: FixedClock, now: datetime) -> None:
    first_date, today = get_business_date(clock.now()), get_business_date(now)
    clock.advance(OPENING_TIME)
    owner.send_request("PATCH", "/stores/current", json=STORE_SETTINGS)
    products = create_catalog(owner, store.products)
    members = create_members(owner, store, products, today)
    create_coupons(owner, first_date)
    generator = SaleGenerator(store, owner, clerk, products, members, Random(store.name))
    for day_offset in range(store.day_count + 1):
        _replay_day(generator, first_date + timedelta(days=day_offset), clock, now)
    create_campaigns(owner, today)


def _replay_day(generator: SaleGenerator, business_date: date, clock: FixedClock, now: datetime) -> None:
    closing_time = min(now, get_day_start(business_date) + OPENING_TIME + BUSINESS_HOURS)
    # Today's sales end at the present, even when that is before opening time.
    opening_time = max(get_day_start(business_date), closing_time - BUSINESS_HOURS)
    clock.set_time(opening_time)
    generator.owner.sign_in()
    generator.clerk.sign_in()
    sale_count = generator.store.daily_sale_count + generator.random.randint(-2, 2)
    for fraction in sorted(generator.random.random() for _ in range(sale_count)):
        clock.set_time(opening_time + (closing_time - opening_time) * fraction)
        generator.create_sale()
    if closing_time < now:
        clock.set_time(closing_time)
        _hand_over_shift(generator.clerk, difference_cents=generator.random.choice([0, 0, 0, 0, -50, 100]))
        _hand_over_shift(generator.owner, difference_cents=0)


def _hand_over_shift(staff: DemoClient, difference_cents: int) -> None:
    expected_cents = OPENING_CASH_CENTS + staff.send_request("GET", "/shifts/current")["netCashCents"]
    staff.post(
        "/shifts", openingCashCents=OPENING_CASH_CENTS, countedCashCents=max(0, expected_cents + difference_cents)
    )
