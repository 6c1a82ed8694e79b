import pytest

from tests.support.api_client import get_error
from tests.support.members import create_member, get_member
from tests.support.orders import create_campaign, create_sale, top_up

# The clock of these tests reads this time.
NOW = "2027-01-10T12:00:00+08:00"


def patch_campaign(owner, campaign, **fields):
    return owner.request("PATCH", f"/campaigns/{campaign['id']}", fields)


def test_clerk_reads_the_params_of_both_kinds(owner, clerk):
    create_campaign(owner, "discount", discountPct=10)
    create_campaign(owner, "topup_bonus", minTopupCents=50000, bonusCents=2000)

    assert [campaign["params"] for campaign in clerk.get("/campaigns")["items"]] == [
        {"minTopupCents": 50000, "bonusCents": 2000},
        {"discountPct": 10, "categoryIds": []},
    ]


@pytest.mark.parametrize(
    ("changes", "total_cents"),
    [
        ({"startsAt": NOW}, 900),
        ({"startsAt": "2027-01-10T12:00:01+08:00"}, 1000),
        ({"endsAt": "2027-01-10T12:00:01+08:00"}, 900),
        ({"endsAt": NOW}, 1000),
        ({"active": False}, 1000),
    ],
)
def test_campaign_runs_from_its_start_until_its_end_while_active(owner, changes, total_cents):
    patch_campaign(owner, create_campaign(owner, "discount", discountPct=10), **changes)

    assert create_sale(owner, 1000)["totalCents"] == total_cents


@pytest.mark.parametrize(("price_cents", "balance_cents"), [(9999, 9999), (10000, 10500), (50000, 53000)])
def test_only_the_largest_reached_topup_bonus_applies(owner, price_cents, balance_cents):
    create_campaign(owner, "topup_bonus", minTopupCents=10000, bonusCents=500)
    create_campaign(owner, "topup_bonus", minTopupCents=50000, bonusCents=3000)
    member = create_member(owner)

    top_up(owner, member, price_cents)

    assert get_member(owner, member)["balanceCents"] == balance_cents


def test_current_campaigns_leave_out_ended_ones(owner):
    patch_campaign(owner, create_campaign(owner, "discount", discountPct=10), endsAt=NOW)

    assert owner.get("/campaigns", current=True)["items"] == []


@pytest.mark.parametrize(
    "changes", [{"endsAt": "2026-12-31T00:00:00+08:00"}, {"params": {"minTopupCents": 100, "bonusCents": 10}}]
)
def test_end_before_start_or_params_of_the_other_kind_are_refused(owner, changes):
    campaign = create_campaign(owner, "discount", discountPct=10)

    assert get_error(patch_campaign(owner, campaign, **changes)) == (422, "invalid_input")


def test_category_of_another_store_is_not_found(owner, other_owner):
    campaign = create_campaign(owner, "discount", discountPct=10)
    category = other_owner.post("/categories", {"name": "柑橘"})

    response = patch_campaign(owner, campaign, params={"discountPct": 10, "categoryIds": [category["id"]]})

    assert get_error(response) == (404, "not_found")


def test_campaign_whose_category_was_deleted_can_be_edited(owner):
    category = owner.post("/categories", {"name": "柑橘"})
    campaign = create_campaign(owner, "discount", discountPct=10, categoryIds=[category["id"]])
    owner.delete(f"/categories/{category['id']}")

    response = patch_campaign(owner, campaign, params={"discountPct": 20, "categoryIds": [category["id"]]})

    assert response.json()["params"]["discountPct"] == 20
