from datetime import datetime
from uuid import UUID

from pydantic import Field

from kaizhang.core.paging import Page
from kaizhang.core.schemas import Cents, InputModel, OutputModel
from kaizhang.orders.models import PaymentMethod
from kaizhang.shifts.models import MAX_NOTE_LENGTH


class MethodTakingsOutput(OutputModel):
    method: PaymentMethod
    paid_cents: int
    refunded_cents: int
    # Members' balances returned by this method.
    payout_cents: int
    net_cents: int


class OpenShiftOutput(OutputModel):
    started_at: datetime
    takings: list[MethodTakingsOutput]
    net_cash_cents: int
    # The opening cash of the previous shift, since most stores keep the same float in the drawer.
    suggested_opening_cash_cents: int


class HandoverInput(InputModel):
    client_ref: UUID
    opening_cash_cents: Cents
    counted_cash_cents: Cents
    note: str = Field("", max_length=MAX_NOTE_LENGTH)


class ShiftOutput(OutputModel):
    id: UUID
    staff_id: UUID
    staff_name: str
    started_at: datetime
    ended_at: datetime
    takings: list[MethodTakingsOutput]
    opening_cash_cents: int
    expected_cash_cents: int
    counted_cash_cents: int
    difference_cents: int
    note: str


class ShiftPage(Page[ShiftOutput]):
    pass
