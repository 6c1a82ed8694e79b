from uuid import UUID

from kaizhang.core.errors import RuleViolationError
from kaizhang.core.text import mask_phone


class PhoneActiveElsewhereError(RuleViolationError):
    code = "phone_active_elsewhere"

    def __init__(self, phone: str) -> None:
        super().__init__(f"Phone {mask_phone(phone)} is already active in a store")


class DuplicateStaffPhoneError(RuleViolationError):
    code = "duplicate_staff_phone"

    def __init__(self, staff_id: UUID) -> None:
        super().__init__(f"Staff member {staff_id} of this store already has this phone", {"staffId": staff_id})


class OwnerImmutableError(RuleViolationError):
    code = "owner_immutable"

    def __init__(self) -> None:
        super().__init__("The owner cannot be deactivated, leave the store or lose a permission")
