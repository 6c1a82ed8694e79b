from kaizhang.payments.provider import PaymentProvider, RefundRequest, RefundResult, RefundStatus


def resume_refund(provider: PaymentProvider, request: RefundRequest) -> RefundResult:
    """Resolve a refund that may already have been sent.

    The query comes first because a rejection of a repeated request says nothing about the original one.
    """
    result = provider.query_refund(request)
    if result.status is RefundStatus.NOT_FOUND:
        return provider.refund_charge(request)
    return result
