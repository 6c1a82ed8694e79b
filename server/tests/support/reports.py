def get_report(client, first_date="2027-01-10", last_date=None):
    return client.get("/reports/summary", **{"from": first_date, "to": last_date or first_date})


def index_by_method(rows, field="amountCents"):
    return {row["method"]: row[field] for row in rows}
