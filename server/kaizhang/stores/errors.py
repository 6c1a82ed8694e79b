from kaizhang.core.errors import RuleViolationError


class MailNotConfiguredError(RuleViolationError):
    code = "mail_not_configured"

    def __init__(self) -> None:
        super().__init__("reportEmail cannot be set, because this server has no SMTP_HOST")
