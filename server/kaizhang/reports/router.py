from typing import Annotated

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess
from kaizhang.reports.schemas import ReportOutput, ReportRange
from kaizhang.reports.summary import build_report
from kaizhang.staff.models import Permission

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/summary")
def get_report(period: Annotated[ReportRange, Query()], access: ReadAccess) -> ReportOutput:
    with access.read(Permission.VIEW_REPORTS) as transaction:
        return build_report(transaction, period, include_costs=transaction.staff.is_owner)
