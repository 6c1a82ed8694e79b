"""Run seeded random operations against the server and an independent model, then audit the database."""

import argparse
import time

from tests.simulation.runner import create_simulated_store, run_simulation

PROGRESS_INTERVAL = 1000


def main():
    parser = argparse.ArgumentParser(prog="python -m tests.simulation", description=__doc__)
    parser.add_argument("--operations", type=int, default=1000)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()

    def report_progress(operation_count):
        if operation_count % PROGRESS_INTERVAL == 0 or operation_count == arguments.operations:
            rate = operation_count / (time.monotonic() - start_time)
            print(f"{operation_count} operations, {rate:.1f} a second", flush=True)

    with create_simulated_store(arguments.seed) as store:
        start_time = time.monotonic()
        run_simulation(store, arguments.operations, report_progress)
    for outcome, count in sorted(store.outcome_counts.items()):
        print(f"{count:>8} {outcome}")
    print(f"Seed {arguments.seed}: the server agrees with the model, and the audit found no discrepancy.")


if __name__ == "__main__":
    main()
