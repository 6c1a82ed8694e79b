"""A shift is open from a staff member's previous handover, and is stored when they hand over."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kaizhang.access.idempotency import find_repeated_row, hash_request
from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.models import generate_id
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.orders.models import PaymentMethod
from kaizhang.shifts.models import Shift
from kaizhang.shifts.schemas import HandoverInput, OpenShiftOutput
from kaizhang.shifts.takings import load_takings

SELECT_SHIFTS = select(Shift).options(joinedload(Shift.staff))


def load_open_shift(transaction: StaffTransaction) -> OpenShiftOutput:
    previous = transaction.session.scalar(
        select(Shift).where(Shift.staff_id == transaction.staff.id).order_by(Shift.ended_at.desc()).limit(1)
    )
    started_at = previous.ended_at if previous else transaction.staff.created_at
    takings = load_takings(transaction, started_at)
    return OpenShiftOutput(
        started_at=started_at,
        takings=takings,
        net_cash_cents=sum(row.net_cents for row in takings if row.method is PaymentMethod.CASH),
        suggested_opening_cash_cents=previous.opening_cash_cents if previous else 0,
    )


def hand_over_shift(transaction: StaffTransaction, body: HandoverInput) -> Shift:
    request_hash = hash_request(body, transaction.staff.id)
    if stored := find_repeated_row(transaction, SELECT_SHIFTS, body.client_ref, request_hash):
        return stored
    open_shift = load_open_shift(transaction)
    shift = Shift(
        id=generate_id(),
        store_id=transaction.store.id,
        staff_id=transaction.staff.id,
        staff=transaction.staff,
        client_ref=body.client_ref,
        request_hash=request_hash,
        started_at=open_shift.started_at,
        ended_at=transaction.now,
        takings=[row.model_dump(mode="json") for row in open_shift.takings],
        opening_cash_cents=body.opening_cash_cents,
        expected_cash_cents=body.opening_cash_cents + open_shift.net_cash_cents,
        counted_cash_cents=body.counted_cash_cents,
        note=body.note,
    )
    transaction.session.add(shift)
    transaction.publish("shifts")
    return shift


def list_shifts(transaction: StaffTransaction, query: PageQuery) -> tuple[list[Shift], str | None]:
    statement = SELECT_SHIFTS.where(Shift.store_id == transaction.store.id)
    if not transaction.staff.is_owner:
        statement = statement.where(Shift.staff_id == transaction.staff.id)
    return fetch_page(transaction.session, statement, query, [Shift.id])
