from datetime import datetime

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression

from kaizhang.core.labels import Language
from kaizhang.core.periods import build_period_condition
from kaizhang.core.schemas import CalendarDate, InputModel


class ExportQuery(InputModel):
    language: Language = "zh-CN"


class PeriodExportQuery(ExportQuery):
    """Both dates are inclusive. An omitted date leaves that end of the period open."""

    from_date: CalendarDate | None = Field(None, alias="from")
    to_date: CalendarDate | None = Field(None, alias="to")

    def build_conditions(self, timestamp: SQLColumnExpression[datetime]) -> list[ColumnElement[bool]]:
        return [build_period_condition(timestamp, self.from_date, self.to_date)]
