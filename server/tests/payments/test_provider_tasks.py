import asyncio
import threading

from kaizhang.core.middleware import current_request_id
from kaizhang.payments import provider_tasks
from kaizhang.payments.provider_tasks import run_provider_jobs, run_provider_task


def test_task_past_the_timeout_returns_none_and_still_finishes(monkeypatch):
    monkeypatch.setattr(provider_tasks, "TASK_TIMEOUT_SECONDS", 0.2)
    released, finished = threading.Event(), threading.Event()

    def block_until_released():
        released.wait()
        finished.set()
        return "result"

    result = asyncio.run(run_provider_task("wechat", block_until_released))
    released.set()

    assert result is None
    assert finished.wait(5)


def test_error_in_one_job_task_is_logged_and_the_others_run(caplog):
    results = []

    run_provider_jobs([lambda: 1 / 0, lambda: results.append("done")])

    assert results == ["done"]
    assert "ZeroDivisionError" in caplog.text


def test_task_runs_with_the_request_id():
    async def handle_request():
        current_request_id.set("0123456789abcdef")
        return await run_provider_task("wechat", current_request_id.get)

    assert asyncio.run(handle_request()) == "0123456789abcdef"
