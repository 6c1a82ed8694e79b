from datetime import timedelta

import pytest

from kaizhang.payments.provider import ProviderMethod
from kaizhang.refunds.jobs import resume_pending_refunds
from tests.support.refund_faults import FaultyRefundProvider


@pytest.fixture
def wechat(payment_providers, clock):
    provider = payment_providers.providers[ProviderMethod.WECHAT] = FaultyRefundProvider(ProviderMethod.WECHAT, clock)
    return provider


@pytest.fixture
def run_refund_job(runtime, clock):
    def run_after_claims_expire():
        clock.advance(timedelta(seconds=60))
        resume_pending_refunds(runtime)

    return run_after_claims_expire
