from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from kaizhang.core.schemas import InputModel, Name, OutputModel, PatchModel, QuantityOutput, SignedQuantity
from kaizhang.staff.schemas import StaffOutput
from kaizhang.stores.models import Edition, Industry, ScaleLabelLayout

MAX_POINTS_PER_YUAN = 100


def _check_points_rate(thousandths: int) -> int:
    if not 0 <= thousandths <= MAX_POINTS_PER_YUAN * 1000:
        raise ValueError(f"must be from 0 to {MAX_POINTS_PER_YUAN}")
    return thousandths


PointsRate = Annotated[SignedQuantity, AfterValidator(_check_points_rate)]


class StoreInput(InputModel):
    name: Name
    industry: Industry
    edition: Edition = Edition.INDUSTRY
    owner_name: Name = "店主"


class StorePatch(PatchModel):
    name: Name | None = None
    industry: Industry | None = None
    edition: Edition | None = None
    points_per_yuan_thousandths: PointsRate | None = Field(None, alias="pointsPerYuan")
    receipt_header: str | None = Field(None, max_length=200)
    receipt_footer: str | None = Field(None, max_length=200)
    prepayment_terms: str | None = Field(None, max_length=1000)
    auto_print: bool | None = None
    scale_label_layout: ScaleLabelLayout | None = None
    scale_label_prefix: str | None = Field(None, pattern=r"^[0-9]{1,2}$")
    external_payments_enabled: bool | None = None
    report_email: EmailStr | None = None


class StoreOutput(OutputModel):
    id: UUID
    name: str
    industry: Industry
    edition: Edition
    points_per_yuan_thousandths: QuantityOutput = Field(alias="pointsPerYuan")
    receipt_header: str
    receipt_footer: str
    prepayment_terms: str
    auto_print: bool
    scale_label_layout: ScaleLabelLayout | None
    scale_label_prefix: str
    external_payments_enabled: bool
    report_email: str | None
    created_at: datetime


class StoreSetupOutput(OutputModel):
    token: str
    staff: StaffOutput
    store: StoreOutput
