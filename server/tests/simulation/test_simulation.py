import pytest

from kaizhang.refunds import effects
from tests.simulation.runner import create_simulated_store, run_simulation

OPERATION_COUNT = 300


def test_server_agrees_with_the_model():
    with create_simulated_store(seed=1) as store:
        run_simulation(store, OPERATION_COUNT)


def test_control_simulation_detects_a_refund_that_keeps_the_points(monkeypatch):
    monkeypatch.setattr(effects, "_calculate_points_delta", lambda *_: 0)

    with create_simulated_store(seed=1) as store, pytest.raises(AssertionError, match=r"member .* the model has"):
        run_simulation(store, OPERATION_COUNT)
