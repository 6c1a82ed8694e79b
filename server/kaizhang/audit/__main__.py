"""Check that the stored totals in DATABASE_URL equal the rows that they sum. Exit with status 1 if any differs."""

import argparse
import os
import sys
from uuid import UUID

from sqlalchemy import select

from kaizhang.audit.stores import audit_store
from kaizhang.core.database import create_database_engine
from kaizhang.stores.models import Store


def main() -> int:
    parser = argparse.ArgumentParser(prog="python -m kaizhang.audit", description=__doc__)
    parser.add_argument("--store", type=UUID, help="audit only the store with this id")
    arguments = parser.parse_args()
    if "DATABASE_URL" not in os.environ:
        parser.error("the environment variable DATABASE_URL is not set")

    engine = create_database_engine(os.environ["DATABASE_URL"])
    statement = select(Store.id).where(Store.id == arguments.store) if arguments.store else select(Store.id)
    with engine.connect() as connection:
        store_ids = connection.scalars(statement.order_by(Store.id)).all()
    if arguments.store and not store_ids:
        parser.error(f"store {arguments.store} does not exist")

    discrepancy_count = 0
    for store_id in store_ids:
        for discrepancy in audit_store(engine, store_id):
            print(f"store {store_id}: {discrepancy}")
            discrepancy_count += 1
    print(f"Stores audited: {len(store_ids)}. Discrepancies: {discrepancy_count}.")
    return 1 if discrepancy_count else 0


if __name__ == "__main__":
    sys.exit(main())
