import logging

from tests.support.api_client import get_error

MEGABYTE = 1024 * 1024


def test_health_answers_when_the_database_does(http):
    assert http.get("/health").status_code == 200


def test_unknown_route_has_the_error_body(http):
    assert get_error(http.get("/missing")) == (404, "not_found")


def test_json_body_over_one_megabyte_is_refused(http):
    response = http.post("/auth/sms/request", json={"phone": "1" * MEGABYTE})

    assert (response.status_code, response.json()["details"]) == (413, {"limitMegabytes": 1})


def test_chunked_body_over_one_megabyte_is_refused(http):
    response = http.post("/auth/sms/request", content=iter([b" " * MEGABYTE, b"{}"]))

    assert get_error(response) == (413, "too_large")


def test_validation_error_names_the_field(http):
    response = http.post("/auth/sms/request", json={"phone": "12345"})

    assert response.json()["details"]["fields"][0]["field"] == "phone"


def test_request_log_leaves_out_the_query_string(http, caplog):
    with caplog.at_level(logging.INFO, "kaizhang.requests"):
        http.get("/health?search=13800138000")

    assert [message.split()[:3] for message in caplog.messages] == [["GET", "'/health'", "200"]]


def test_pages_cover_each_row_once(owner):
    for name in ("甲", "乙"):
        owner.create_clerk(name=name)

    first = owner.get("/staff", limit=2)
    second = owner.get("/staff", limit=2, cursor=first["nextCursor"])

    assert [item["name"] for item in first["items"] + second["items"]] == ["店主", "甲", "乙"]
    assert second["nextCursor"] is None


def test_invalid_cursor_is_refused(owner):
    assert get_error(owner.request("GET", "/staff?cursor=abc")) == (422, "invalid_input")
