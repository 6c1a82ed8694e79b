"""Creating, renewing and revoking sign-ins."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kaizhang.access.tokens import TOKEN_LIFETIME, TokenClaims, encode_token
from kaizhang.auth.models import SignIn
from kaizhang.auth.schemas import SignInOutput
from kaizhang.core.models import generate_id
from kaizhang.runtime import Runtime
from kaizhang.staff.models import Staff
from kaizhang.staff.schemas import StaffOutput
from kaizhang.stores.models import Store
from kaizhang.stores.schemas import StoreOutput


def create_sign_in(runtime: Runtime, phone: str) -> SignInOutput:
    """Sign in a phone whose ownership has been verified."""
    with runtime.session_factory.begin() as session:
        staff = session.scalar(select(Staff).where(Staff.active_phone == phone))
        sign_in = SignIn(id=generate_id(), phone=phone, staff_id=staff.id if staff else None)
        token = issue_token(runtime, sign_in, staff)
        session.add(sign_in)
        if staff is None:
            return SignInOutput(token=token, staff=None, store=None, is_new=True)
        store = session.get_one(Store, staff.store_id)
        return SignInOutput(
            token=token, staff=StaffOutput.model_validate(staff), store=StoreOutput.model_validate(store), is_new=False
        )


def issue_token(runtime: Runtime, sign_in: SignIn, staff: Staff | None) -> str:
    """Extend `sign_in` to a full lifetime and return a token for it."""
    sign_in.expires_at = runtime.services.clock.now() + TOKEN_LIFETIME
    claims = TokenClaims(sign_in.id, staff.store_id, staff.id) if staff else TokenClaims(sign_in.id, None, None)
    return encode_token(claims, runtime.settings.token_secret, sign_in.expires_at)


def revoke_sign_in(session: Session, sign_in_id: UUID) -> None:
    session.execute(delete(SignIn).where(SignIn.id == sign_in_id))


def revoke_staff_sign_ins(session: Session, staff_id: UUID) -> None:
    session.execute(delete(SignIn).where(SignIn.staff_id == staff_id))
