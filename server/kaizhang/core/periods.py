from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from kaizhang.core.clock import get_day_start


def build_period_condition(
    timestamp: SQLColumnExpression[datetime], first_date: date | None, last_date: date | None
) -> ColumnElement[bool]:
    """Match the store days from `first_date` through `last_date`. None leaves that end open."""
    return and_(
        timestamp >= get_day_start(first_date) if first_date else true(),
        timestamp < get_day_start(last_date + timedelta(days=1)) if last_date else true(),
    )
