from kaizhang.auth.schemas import SmsCodeText
from kaizhang.core.schemas import InputModel, OutputModel


class DeletionPreviewOutput(OutputModel):
    """What the store and its members still owe each other. All 0 for a clerk, whose deletion leaves the store."""

    deletes_store: bool
    outstanding_balance_cents: int = 0
    funded_member_count: int = 0
    outstanding_debt_cents: int = 0
    remaining_visit_count: int = 0


class DeletionInput(InputModel):
    code: SmsCodeText
