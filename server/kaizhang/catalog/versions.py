"""Each catalog write takes the store's next version, so that a phone downloads only what changed."""

from kaizhang.access.transactions import StoreTransaction


def advance_catalog_version(transaction: StoreTransaction) -> int:
    """Return the version to set on the changed products. The store lock makes versions commit in order."""
    transaction.store.catalog_version += 1
    transaction.publish("catalog")
    return transaction.store.catalog_version
