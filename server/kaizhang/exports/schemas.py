from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression

from kaizhang.core.clock import get_day_start
from kaizhang.core.schemas import CalendarDate, InputModel
from kaizhang.exports.labels import Language


class ExportQuery(InputModel):
    language: Language = "zh-CN"


class PeriodExportQuery(ExportQuery):
    """Both dates are inclusive. An omitted date leaves that end of the period open."""

    from_date: CalendarDate | None = Field(None, alias="from")
    to_date: CalendarDate | None = Field(None, alias="to")

    def build_conditions(self, timestamp: SQLColumnExpression[datetime]) -> list[ColumnElement[bool]]:
        conditions = []
        if self.from_date is not None:
            conditions.append(timestamp >= get_day_start(self.from_date))
        if self.to_date is not None:
            conditions.append(timestamp < get_day_start(self.to_date + timedelta(days=1)))
        return conditions
