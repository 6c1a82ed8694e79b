"""Store Setup: a newly verified phone number becomes the owner of a new store."""

from datetime import datetime

from sqlalchemy.orm import Session

from kaizhang.access.tokens import TokenClaims
from kaizhang.auth.models import SignIn
from kaizhang.auth.sign_ins import issue_token
from kaizhang.core.errors import NotSignedInError
from kaizhang.core.models import generate_id
from kaizhang.runtime import Runtime
from kaizhang.staff.employment import activate_staff
from kaizhang.staff.errors import PhoneActiveElsewhereError
from kaizhang.staff.models import Permission, Role, Staff
from kaizhang.stores.models import Store
from kaizhang.stores.schemas import StoreInput, StoreSetupOutput


def set_up_store(runtime: Runtime, claims: TokenClaims, body: StoreInput) -> StoreSetupOutput:
    """A repeat with the same token, after a lost reply, returns the store that the first request created."""
    with runtime.session_factory.begin() as session:
        sign_in = session.get(SignIn, claims.sign_in_id, with_for_update=True)
        if sign_in is None:
            raise NotSignedInError("The token was revoked")
        if claims.store_id is not None:
            raise PhoneActiveElsewhereError(sign_in.phone)
        if sign_in.staff_id is None:
            sign_in.staff_id = _create_store_and_owner(session, body, sign_in.phone, runtime.services.clock.now()).id
        owner = session.get_one(Staff, sign_in.staff_id)
        store = session.get_one(Store, owner.store_id)
        token = issue_token(runtime, sign_in, owner)
        return StoreSetupOutput.model_validate({"token": token, "staff": owner, "store": store})


def _create_store_and_owner(session: Session, body: StoreInput, phone: str, now: datetime) -> Staff:
    store = Store(id=generate_id(), name=body.name, industry=body.industry, edition=body.edition, created_at=now)
    session.add(store)
    session.flush()
    owner = Staff(
        id=generate_id(),
        store_id=store.id,
        name=body.owner_name,
        phone=phone,
        role=Role.OWNER,
        permissions=list(Permission),
        created_at=now,
    )
    session.add(owner)
    activate_staff(session, owner)
    return owner
