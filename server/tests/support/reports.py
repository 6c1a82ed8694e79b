from tests.support.orders import generate_client_ref


def get_report(client, first_date="2027-01-10", last_date=None):
    return client.get("/reports/summary", **{"from": first_date, "to": last_date or first_date})


def index_by_method(rows, field="amountCents"):
    return {row["method"]: row[field] for row in rows}


def return_balance_in_cash(owner, member, balance_cents, payout_cents):
    body = {"balanceCents": balance_cents, "payoutCents": payout_cents, "method": "cash"}
    return owner.post(f"/members/{member['id']}/balance-returns", {"clientRef": generate_client_ref(), **body})
