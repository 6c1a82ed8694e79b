from datetime import timedelta

import pytest
from sqlalchemy import func, select

from kaizhang.access.transactions import StoreNotFoundError, open_store_transaction
from kaizhang.account_deletion import deletion, jobs, router
from kaizhang.audit.stores import audit_store
from kaizhang.features import JOBS, METADATA
from kaizhang.payments.provider import CancelStatus
from tests.support.api_client import ApiClient, get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.images import encode_image
from tests.support.members import create_member, issue_coupon
from tests.support.orders import (
    build_line,
    create_order,
    create_sale,
    get_order,
    pay_order,
    refund_order,
    sell_visit_card,
    top_up,
)
from tests.support.reports import get_report


def request_deletion(client, sms_gateway):
    phone = client.staff["phone"]
    client.post("/auth/sms/request", {"phone": phone})
    return client.request("POST", "/account/deletion", {"code": sms_gateway.last_code_by_phone[phone]})


def fill_store(owner):
    member, product = create_member(owner), create_product(owner, 1000, stock="5")
    top_up(owner, member, 10000, bonus_cents=2000)
    sell_visit_card(owner, member, create_product(owner, 3800, isService=True), visits=10)
    issue_coupon(owner, member, 100)
    refund_order(owner, create_order(owner, build_line(product), member=member, paid={"stored_value": 1000}))


def count_store_rows(runtime, store_id):
    tables = [table for table in METADATA.sorted_tables if "store_id" in table.columns]
    with runtime.engine.connect() as connection:
        return sum(connection.scalar(select(func.count()).where(table.c.store_id == store_id)) for table in tables)


def test_preview_shows_what_the_store_owes(owner):
    fill_store(owner)

    preview = owner.get("/account/deletion")

    assert pick_fields(preview, "outstandingBalanceCents", "fundedMemberCount", "remainingVisitCount") == (12000, 1, 10)


def test_owners_deletion_removes_every_row_of_the_store(owner, clerk, runtime, sms_gateway):
    fill_store(owner)

    response = request_deletion(owner, sms_gateway)

    assert (response.status_code, count_store_rows(runtime, owner.store_id)) == (204, 0)


def test_owners_deletion_removes_the_photos(owner, http, sms_gateway):
    url = owner.post("/uploads", files={"file": ("photo.jpg", encode_image((8, 8)))})["url"]

    request_deletion(owner, sms_gateway)

    assert http.get(url).status_code == 404


def test_owners_deletion_signs_the_clerks_out(owner, clerk, sms_gateway):
    request_deletion(owner, sms_gateway)

    assert get_error(clerk.request("GET", "/auth/session")) == (401, "not_signed_in")


def test_deletion_leaves_other_stores_whole(owner, other_owner, runtime, sms_gateway):
    fill_store(other_owner)
    row_count = count_store_rows(runtime, other_owner.store_id)

    request_deletion(owner, sms_gateway)

    assert count_store_rows(runtime, other_owner.store_id) == row_count


def test_deleted_phone_registers_as_new(owner, http, runtime, sms_gateway):
    request_deletion(owner, sms_gateway)

    assert ApiClient.sign_in(http, runtime, owner.staff["phone"]).staff is None


def test_wrong_code_deletes_nothing(owner):
    owner.post("/auth/sms/request", {"phone": owner.staff["phone"]})

    response = owner.request("POST", "/account/deletion", {"code": "wrong"})

    assert (get_error(response), owner.get("/stores/current")) == ((422, "wrong_sms_code"), owner.store)


def test_deletion_waits_for_an_unresolved_payment(owner, sms_gateway):
    pay_order(owner, create_sale(owner, 1000), "wechat", 1000, last_digit="3")

    assert get_error(request_deletion(owner, sms_gateway)) == (409, "provider_money_unresolved")


def test_clerks_deletion_keeps_their_sales_without_their_name(owner, clerk, sms_gateway):
    order = create_order(clerk, build_line(create_product(owner, 1000)), paid={"cash": 1000})

    request_deletion(clerk, sms_gateway)

    assert (get_order(owner, order)["clerkName"], get_report(owner)["revenueCents"]) == ("已注销", 1000)


def test_clerks_deletion_removes_them_from_the_staff_list(owner, clerk, sms_gateway):
    request_deletion(clerk, sms_gateway)

    assert [staff["name"] for staff in owner.get("/staff")["items"]] == ["店主"]


def test_deletion_waits_for_the_debit_of_a_failed_payment_to_be_returned(
    owner, clock, payment_providers, sms_gateway, monkeypatch
):
    payment = pay_order(owner, create_sale(owner, 1000), "wechat", 1000, last_digit="2")
    clock.advance(timedelta(seconds=6))
    # The customer has paid, and the provider accepts the cancel without returning the money.
    monkeypatch.setattr(payment_providers.providers["wechat"], "cancel_charge", lambda _trade: CancelStatus.CLOSED)
    cancelled_payment = owner.post(f"/payments/{payment['id']}/cancel")

    response = request_deletion(owner, sms_gateway)

    assert pick_fields(cancelled_payment, "status", "chargeReturned") == ("failed", False)
    assert get_error(response) == (409, "provider_money_unresolved")


def test_preview_leaves_out_the_visits_of_an_erased_member(owner):
    member = create_member(owner)
    sell_visit_card(owner, member, create_product(owner, 3800), visits=10)
    owner.delete(f"/members/{member['id']}")

    assert owner.get("/account/deletion")["remainingVisitCount"] == 0


@pytest.mark.parametrize("is_owner", [False, True])
def test_deletion_removes_the_identity_from_a_former_store(owner, clerk, other_owner, sms_gateway, is_owner):
    phone = clerk.staff["phone"]
    clerk.post("/staff/leave")
    if is_owner:
        ApiClient.sign_in(owner.http, owner.runtime, phone).post("/stores", {"name": "小林水果", "industry": "produce"})
    else:
        other_owner.post("/staff", {"phone": phone, "name": "小林"})

    request_deletion(ApiClient.sign_in(owner.http, owner.runtime, phone), sms_gateway)

    assert [staff["name"] for staff in owner.get("/staff")["items"]] == ["店主"]


def test_refused_deletion_leaves_the_code_usable(owner, http, sms_gateway):
    pay_order(owner, create_sale(owner, 1000), "wechat", 1000, last_digit="3")
    phone = owner.staff["phone"]

    request_deletion(owner, sms_gateway)

    response = http.post("/auth/sms/verify", json={"phone": phone, "code": sms_gateway.last_code_by_phone[phone]})
    assert response.status_code == 200


@pytest.fixture
def partly_purged_owner(owner, clerk, runtime, sms_gateway, monkeypatch):
    """The owner of a deleted store that has more rows than one batch removes."""
    fill_store(owner)
    with monkeypatch.context() as patch:
        patch.setattr(jobs, "BATCH_ROW_COUNT", 10)
        request_deletion(owner, sms_gateway)
        assert count_store_rows(runtime, owner.store_id) > 10
        yield owner
    jobs.purge_store_batch(runtime, owner.store_id)


def test_job_removes_a_large_store_in_batches(partly_purged_owner, runtime):
    store_id = partly_purged_owner.store_id
    row_count = count_store_rows(runtime, store_id)

    row_counts = []
    for _ in range(row_count // 10 + 1):
        jobs.purge_deleted_stores(runtime)
        row_counts.append(count_store_rows(runtime, store_id))

    assert row_counts == [*range(row_count - 10, -1, -10), 0]


def test_staff_are_signed_out_before_the_rows_are_removed(partly_purged_owner, clerk):
    errors = [get_error(client.request("GET", "/auth/session")) for client in (partly_purged_owner, clerk)]

    assert errors == [(401, "not_signed_in")] * 2


def test_clerk_can_join_another_store_before_the_rows_are_removed(partly_purged_owner, clerk, other_owner):
    assert other_owner.post("/staff", {"phone": clerk.staff["phone"], "name": "小林"})["active"]


def test_jobs_cannot_open_a_store_before_its_rows_are_removed(partly_purged_owner, runtime):
    with pytest.raises(StoreNotFoundError), open_store_transaction(runtime, partly_purged_owner.store_id):
        pass


def test_audit_skips_a_store_whose_rows_are_being_removed(partly_purged_owner, runtime):
    jobs.purge_deleted_stores(runtime)

    assert audit_store(runtime.engine, partly_purged_owner.store_id) == []


def test_purge_is_a_scheduled_job():
    assert jobs.purge_deleted_stores in [job.run for job in JOBS]


def test_photos_that_cannot_be_removed_delay_the_rows_of_no_store(
    owner, other_owner, runtime, sms_gateway, monkeypatch
):
    def refuse_removal(directory):
        raise PermissionError(directory)

    monkeypatch.setattr(router, "purge_store_batch", lambda _runtime, _store_id: None)
    monkeypatch.setattr(jobs.shutil, "rmtree", refuse_removal)
    for client in (owner, other_owner):
        client.post("/uploads", files={"file": ("photo.jpg", encode_image((8, 8)))})
        request_deletion(client, sms_gateway)

    jobs.purge_deleted_stores(runtime)

    assert [count_store_rows(runtime, client.store_id) for client in (owner, other_owner)] == [0, 0]


def test_charge_that_starts_while_the_code_is_checked_prevents_the_deletion(owner, sms_gateway, monkeypatch):
    def start_charge(_runtime, _phone, _code):
        pay_order(owner, create_sale(owner, 1000), "wechat", 1000, last_digit="3")

    monkeypatch.setattr(deletion, "consume_sms_code", start_charge)

    assert get_error(request_deletion(owner, sms_gateway)) == (409, "provider_money_unresolved")
