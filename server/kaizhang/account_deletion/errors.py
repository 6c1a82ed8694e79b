from kaizhang.core.errors import RuleViolationError


class ProviderMoneyUnresolvedError(RuleViolationError):
    code = "provider_money_unresolved"

    def __init__(self) -> None:
        super().__init__("The store cannot be deleted while a provider payment or refund is unresolved")
