from tests.fuzzing.runner import run_schemathesis


def test_generated_requests_cause_no_server_error(shared_app, owner):
    assert run_schemathesis(shared_app, owner, ["--phases=fuzzing", "--max-examples=4", "--seed=1"]) == 0
