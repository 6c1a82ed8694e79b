"""Writes a new order without the ORM's unit of work, whose bookkeeping for each row costs more than its INSERT."""

from collections.abc import Sequence

from sqlalchemy import Connection, insert

from kaizhang.access.transactions import StoreTransaction
from kaizhang.orders.models import Order, OrderLine, Payment

INSERT_BY_MODEL = {model: insert(model) for model in (Order, OrderLine, Payment)}


def insert_order(transaction: StoreTransaction, order: Order) -> None:
    """Write `order` with its lines and payments. They stay outside the session, so a later change is not saved."""
    connection = transaction.session.connection()
    for objects in ([order], order.lines, order.payments):
        if objects:
            _insert_objects(connection, objects)


def _insert_objects(connection: Connection, objects: Sequence[Order | OrderLine | Payment]) -> None:
    """An unset column is written as NULL, so foreign keys must be set as ids, and defaults must be constants."""
    statement = INSERT_BY_MODEL[type(objects[0])]
    column_names = statement.table.columns.keys()
    connection.execute(statement, [{name: vars(each).get(name) for name in column_names} for each in objects])
