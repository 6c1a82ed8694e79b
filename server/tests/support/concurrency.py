from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(actions):
    """Start all `actions` at once, a thread each, and return their results in order.

    Each request of the test client has its own event loop, so nothing but the database orders them, as between
    server processes.
    """
    barrier = Barrier(len(actions))

    def run_after_barrier(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_after_barrier, actions))
