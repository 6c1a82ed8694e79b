"""CPython settings for a process that serves short requests from several threads."""

import gc
import sys

# After each statement a request must take the GIL again, and a computing thread, such as an export, keeps it for this
# long. At the default of 5 ms, the 17 round trips of a sale would wait 85 ms.
# A value below this one costs throughput under many clients.
SWITCH_INTERVAL_SECONDS = 0.001


def tune_interpreter() -> None:
    """Call once the application is built."""
    sys.setswitchinterval(SWITCH_INTERVAL_SECONDS)
    # A full collection would otherwise traverse every route, model and schema, pausing all requests.
    gc.collect()
    gc.freeze()
