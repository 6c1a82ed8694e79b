from sqlalchemy import update

from kaizhang.access.transactions import open_store_transaction
from kaizhang.catalog.models import Product
from tests.support.catalog import create_product
from tests.support.orders import build_line, create_order


def test_sale_does_not_wait_for_the_locks_of_another_store(runtime, owner, other_owner):
    products = [create_product(owner, 100, stock="10") for _ in range(3)]
    create_product(other_owner, 100, stock="10")

    with open_store_transaction(runtime, other_owner.store_id) as transaction:
        transaction.session.execute(update(Product).filter_by(store_id=other_owner.store_id).values(price_cents=1))
        order = create_order(owner, *map(build_line, products), paid={"cash": 300})

    assert order["status"] == "paid"
