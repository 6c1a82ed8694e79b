from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.errors import CategoryLimitError, CategoryOrderMismatchError, DuplicateCategoryError
from kaizhang.catalog.models import Category, Product
from kaizhang.catalog.schemas import MAX_CATEGORY_COUNT
from kaizhang.catalog.versions import advance_catalog_version
from kaizhang.core.models import generate_id


def list_categories(transaction: StoreTransaction) -> list[Category]:
    statement = select(Category).where(Category.store_id == transaction.store.id).order_by(Category.sort, Category.id)
    return list(transaction.session.scalars(statement))


def create_category(transaction: StoreTransaction, name: str) -> Category:
    _check_name_is_unused(transaction, name)
    return get_or_create_categories(transaction, [name])[name]


def get_or_create_categories(transaction: StoreTransaction, names: Sequence[str]) -> dict[str, Category]:
    """Return the category of each name, ignoring case. New categories follow the existing ones."""
    categories = list_categories(transaction)
    categories_by_key = {category.name.casefold(): category for category in categories}
    next_sort = categories[-1].sort + 1 if categories else 0
    for name in names:
        if name.casefold() in categories_by_key:
            continue
        if len(categories_by_key) >= MAX_CATEGORY_COUNT:
            raise CategoryLimitError(MAX_CATEGORY_COUNT)
        category = Category(id=generate_id(), store_id=transaction.store.id, name=name, sort=next_sort)
        transaction.session.add(category)
        categories_by_key[name.casefold()] = category
        next_sort += 1
    advance_catalog_version(transaction)
    transaction.session.flush()
    return {name: categories_by_key[name.casefold()] for name in names}


def rename_category(transaction: StoreTransaction, category_id: UUID, name: str) -> Category:
    category = transaction.get_row(Category, category_id)
    if name.casefold() != category.name.casefold():
        _check_name_is_unused(transaction, name)
    category.name = name
    advance_catalog_version(transaction)
    return category


def reorder_categories(transaction: StoreTransaction, category_ids: Sequence[UUID]) -> list[Category]:
    categories_by_id = {category.id: category for category in list_categories(transaction)}
    if sorted(category_ids) != sorted(categories_by_id):
        raise CategoryOrderMismatchError
    for index, category_id in enumerate(category_ids):
        categories_by_id[category_id].sort = index
    advance_catalog_version(transaction)
    return [categories_by_id[category_id] for category_id in category_ids]


def delete_category(transaction: StoreTransaction, category_id: UUID) -> None:
    """Delete a category. Its products stay, without a category."""
    category = transaction.get_row(Category, category_id)
    version = advance_catalog_version(transaction)
    transaction.session.execute(
        update(Product).where(Product.category_id == category.id).values(category_id=None, version=version)
    )
    transaction.session.delete(category)


def _check_name_is_unused(transaction: StoreTransaction, name: str) -> None:
    if any(category.name.casefold() == name.casefold() for category in list_categories(transaction)):
        raise DuplicateCategoryError(name)
