from contextlib import contextmanager, nullcontext
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.fake_providers import FakeProviderFactory
from dev.fakes import FakeSmsGateway, FixedClock
from dev.settings import create_dev_settings
from kaizhang.app import create_app
from kaizhang.core.clock import STORE_TIME_ZONE
from kaizhang.events.bus import EventBus
from kaizhang.runtime import Services
from tests.simulation import order_operations, refund_operations
from tests.simulation.checks import check_final_state
from tests.simulation.store import SimulatedStore

START_TIME = datetime(2027, 1, 10, 12, 0, tzinfo=STORE_TIME_ZONE)
OPERATION_WEIGHTS = {
    order_operations.sell_products: 22,
    order_operations.upload_queued_sale: 3,
    order_operations.top_up_balance: 6,
    order_operations.sell_card: 4,
    order_operations.settle_debt: 4,
    order_operations.pay_order: 20,
    order_operations.cancel_payment: 2,
    order_operations.repeat_request: 4,
    order_operations.issue_coupon: 4,
    order_operations.create_member: 1,
    refund_operations.refund_lines: 14,
    refund_operations.refund_amount: 7,
    refund_operations.cancel_order: 5,
    refund_operations.advance_time: 4,
}


@contextmanager
def create_simulated_store(seed):
    """The store has a database of its own, because the jobs act on every store."""
    clock = FixedClock(START_TIME)
    services = Services(clock, FakeSmsGateway(), FakeProviderFactory(clock), EventBus(), None)
    with create_temporary_database() as database_url, TemporaryDirectory() as upload_directory:
        app = create_app(create_dev_settings(database_url, Path(upload_directory)), services)
        # The simulation runs the jobs itself, so the scheduler must not start.
        app.router.lifespan_context = lambda _app: nullcontext()
        try:
            with TestClient(app) as http:
                yield SimulatedStore(http, app.state.runtime, seed)
        finally:
            app.state.runtime.engine.dispose()


def run_simulation(store, operation_count, report_progress=None):
    """Raise AssertionError at the first difference between the server and the model."""
    for number in range(1, operation_count + 1):
        (operation,) = store.random.choices(list(OPERATION_WEIGHTS), list(OPERATION_WEIGHTS.values()))
        try:
            operation(store)
        except AssertionError as error:
            error.add_note(f"in operation {number}: {operation.__name__}")
            raise
        store.outcome_counts[f"operation {operation.__name__}"] += 1
        if report_progress:
            report_progress(number)

    refund_operations.advance_time(store)
    while store.held_refunds:
        refund_operations.advance_time(store)
    check_final_state(store)
