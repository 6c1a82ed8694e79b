"""Emails each store's summary of yesterday, once."""

import logging
from contextlib import suppress
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select

from kaizhang.access.transactions import StoreNotFoundError, open_store_transaction
from kaizhang.core.clock import STORE_TIME_ZONE
from kaizhang.mail.mailer import Mailer
from kaizhang.reports.email_text import format_email_body, format_email_subject
from kaizhang.reports.models import ReportEmail
from kaizhang.reports.schemas import ReportRange
from kaizhang.reports.summary import build_report
from kaizhang.runtime import Runtime
from kaizhang.scheduling import Job
from kaizhang.stores.models import Store

logger = logging.getLogger(__name__)

SENDING_HOUR = 7


def send_report_emails(runtime: Runtime) -> None:
    mailer = runtime.services.mailer
    store_time = runtime.services.clock.now().astimezone(STORE_TIME_ZONE)
    if mailer is None or store_time.hour < SENDING_HOUR:
        return
    yesterday = store_time.date() - timedelta(days=1)
    is_claimed = exists().where(ReportEmail.store_id == Store.id, ReportEmail.business_date == yesterday)
    with runtime.session_factory() as session:
        store_ids = session.scalars(select(Store.id).where(Store.report_email.is_not(None), ~is_claimed)).all()
    for store_id in store_ids:
        with suppress(StoreNotFoundError):
            _send_report_email(runtime, mailer, store_id, yesterday)


def _send_report_email(runtime: Runtime, mailer: Mailer, store_id: UUID, business_date: date) -> None:
    with open_store_transaction(runtime, store_id) as transaction:
        recipient = transaction.store.report_email
        if recipient is None or transaction.session.get(ReportEmail, (store_id, business_date)) is not None:
            return
        transaction.session.add(ReportEmail(store_id=store_id, business_date=business_date))
        period = ReportRange.model_validate({"from": business_date, "to": business_date})
        report = build_report(transaction, period, include_costs=False)
    try:
        mailer.send_mail(
            recipient, format_email_subject(transaction.store.name, business_date), format_email_body(report)
        )
    except OSError as error:
        logger.warning("Report email of store %s failed with %s and will be retried", store_id, type(error).__name__)
        with runtime.session_factory.begin() as session:
            session.execute(delete(ReportEmail).filter_by(store_id=store_id, business_date=business_date))


JOBS = [Job(send_report_emails, interval_seconds=600)]
