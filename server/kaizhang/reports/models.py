from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, StoreId


class ReportEmail(Base):
    """A process's claim on one day's email, which stops every other process from sending it."""

    __tablename__ = "report_emails"

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)
