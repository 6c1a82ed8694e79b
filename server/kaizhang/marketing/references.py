"""Plans and campaigns hold catalog ids in JSON columns, where no foreign key checks them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.models import Category, Product
from kaizhang.core.errors import NotFoundError


def check_catalog_ids(transaction: StoreTransaction, model: type[Product | Category], ids: Collection[UUID]) -> None:
    statement = select(model.id).where(model.store_id == transaction.store.id, model.id.in_(ids))
    missing_ids = set(ids).difference(transaction.session.scalars(statement))
    if missing_ids:
        raise NotFoundError(model.__name__, min(missing_ids))
