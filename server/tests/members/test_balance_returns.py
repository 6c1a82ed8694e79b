import pytest

from kaizhang.audit.stores import audit_store
from tests.support.api_client import generate_client_ref, get_error, pick_fields
from tests.support.concurrency import run_concurrently
from tests.support.members import get_ledger, get_member, post_member_write
from tests.support.orders import create_sale, top_up


@pytest.fixture(autouse=True)
def balance(owner, member):
    """Paid 1000, bonus 200, spent 300: a balance of 900.00, of which 150.00 is bonus."""
    top_up(owner, member, 100000, bonus_cents=20000)
    create_sale(owner, 30000, member=member, paid={"stored_value": 30000})


def post_return(client, member, **fields):
    body = {"balanceCents": 90000, "payoutCents": 75000, "method": "cash", **fields}
    return post_member_write(client, member, "balance-returns", **body)


def test_return_shows_the_calculation(owner, member):
    balance_return = post_return(owner, member).json()

    amounts = pick_fields(balance_return, "balanceCents", "bonusCents", "refundableCents", "payoutCents")
    assert amounts == (90000, 15000, 75000, 75000)


def test_lower_payout_still_zeroes_the_balance(owner, member):
    post_return(owner, member, payoutCents=70000, method="external")

    assert pick_fields(get_member(owner, member), "balanceCents", "bonusCents") == (0, 0)
    entry = get_ledger(owner, member)[-1]
    assert pick_fields(entry, "type", "amountCents", "paymentMethod") == ("balance_return", -90000, "external")


def test_ledger_entry_leads_to_the_return(owner, member):
    balance_return = post_return(owner, member).json()

    assert owner.get(f"/balance-returns/{get_ledger(owner, member)[-1]['id']}") == balance_return


def test_payout_cannot_include_the_bonus(owner, member):
    assert get_error(post_return(owner, member, payoutCents=75001)) == (409, "payout_exceeds_paid_balance")


def test_return_is_refused_after_the_balance_has_changed(owner, member):
    top_up(owner, member, 10000)

    assert get_error(post_return(owner, member)) == (409, "balance_changed")
    assert get_member(owner, member)["balanceCents"] == 100000


def test_repeat_returns_the_stored_return(owner, member):
    client_ref = generate_client_ref()
    first_return = post_return(owner, member, clientRef=client_ref).json()

    assert post_return(owner, member, clientRef=client_ref).json() == first_return


def test_two_tills_cannot_both_return_the_balance(owner, member):
    responses = run_concurrently([lambda: post_return(owner, member)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_ledger_and_summaries_add_up_after_a_return(owner, runtime, member):
    post_return(owner, member)

    assert audit_store(runtime.engine, owner.store_id) == []
