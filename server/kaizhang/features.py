"""The routers, jobs and tables of all feature packages."""

from kaizhang.account_deletion.jobs import JOBS as ACCOUNT_DELETION_JOBS
from kaizhang.account_deletion.router import router as account_deletion_router
from kaizhang.auth.jobs import JOBS as AUTH_JOBS
from kaizhang.auth.router import router as auth_router
from kaizhang.catalog.router import router as catalog_router
from kaizhang.core.models import Base
from kaizhang.events.router import router as events_router
from kaizhang.exports.router import router as exports_router
from kaizhang.health.router import router as health_router
from kaizhang.imports.router import router as imports_router
from kaizhang.marketing.router import router as marketing_router
from kaizhang.member_identity.router import router as member_identity_router
from kaizhang.members.router import router as members_router
from kaizhang.order_search.router import router as order_search_router
from kaizhang.orders.router import router as orders_router
from kaizhang.payments.jobs import JOBS as PAYMENTS_JOBS
from kaizhang.payments.router import router as payments_router
from kaizhang.refunds.jobs import JOBS as REFUNDS_JOBS
from kaizhang.refunds.router import router as refunds_router
from kaizhang.reports.jobs import JOBS as REPORTS_JOBS
from kaizhang.reports.router import router as reports_router
from kaizhang.shifts.router import router as shifts_router
from kaizhang.staff.router import router as staff_router
from kaizhang.stores.router import router as stores_router
from kaizhang.uploads.router import router as uploads_router

ROUTERS = [
    account_deletion_router,
    auth_router,
    catalog_router,
    events_router,
    exports_router,
    health_router,
    imports_router,
    marketing_router,
    member_identity_router,
    members_router,
    order_search_router,
    orders_router,
    payments_router,
    refunds_router,
    reports_router,
    shifts_router,
    staff_router,
    stores_router,
    uploads_router,
]
JOBS = [*ACCOUNT_DELETION_JOBS, *AUTH_JOBS, *PAYMENTS_JOBS, *REFUNDS_JOBS, *REPORTS_JOBS]
# The routers and jobs import every model, so this is complete.
METADATA = Base.metadata
