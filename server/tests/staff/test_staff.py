from tests.support.api_client import ApiClient, generate_phone, get_error


def test_added_clerk_signs_in_to_the_owners_store(owner):
    clerk = owner.create_clerk("refund")

    session = clerk.get("/auth/session")

    assert (session["store"]["id"], session["staff"]["permissions"]) == (owner.store["id"], ["refund"])


def test_permission_change_applies_to_an_existing_token(owner, clerk):
    owner.patch(f"/staff/{clerk.staff['id']}", {"permissions": ["viewReports"]})

    assert clerk.get("/auth/session")["staff"]["permissions"] == ["viewReports"]


def test_deactivated_clerk_gets_401_on_the_next_request(owner, clerk):
    owner.patch(f"/staff/{clerk.staff['id']}", {"active": False})

    assert get_error(clerk.request("GET", "/auth/session")) == (401, "not_signed_in")


def test_reactivation_does_not_restore_an_old_token(owner, clerk):
    owner.patch(f"/staff/{clerk.staff['id']}", {"active": False})
    owner.patch(f"/staff/{clerk.staff['id']}", {"active": True})

    assert get_error(clerk.request("GET", "/auth/session")) == (401, "not_signed_in")


def test_reactivated_clerk_can_sign_in_again(owner, clerk, http, runtime):
    owner.patch(f"/staff/{clerk.staff['id']}", {"active": False})
    owner.patch(f"/staff/{clerk.staff['id']}", {"active": True})

    assert ApiClient.sign_in(http, runtime, clerk.staff["phone"]).staff["id"] == clerk.staff["id"]


def test_owner_cannot_be_deactivated(owner):
    response = owner.request("PATCH", f"/staff/{owner.staff['id']}", {"active": False})

    assert get_error(response) == (409, "owner_immutable")


def test_phone_active_in_another_store_is_refused(clerk, other_owner):
    response = other_owner.request("POST", "/staff", {"phone": clerk.staff["phone"], "name": "小林"})

    assert get_error(response) == (409, "phone_active_elsewhere")


def test_phone_of_an_existing_staff_member_is_refused(owner, clerk):
    response = owner.request("POST", "/staff", {"phone": clerk.staff["phone"], "name": "小林"})

    assert get_error(response) == (409, "duplicate_staff_phone")


def test_clerk_who_left_can_join_another_store(clerk, other_owner):
    clerk.post("/staff/leave")

    assert other_owner.post("/staff", {"phone": clerk.staff["phone"], "name": "小林"})["active"] is True


def test_staff_names_leave_out_deactivated_clerks(owner, clerk):
    owner.patch(f"/staff/{clerk.staff['id']}", {"active": False})

    assert [item["name"] for item in owner.get("/staff/names")["items"]] == ["店主"]


def test_name_outside_the_basic_multilingual_plane_is_stored(owner):
    owner.post("/staff", {"phone": generate_phone(), "name": "𠮷田"})

    assert owner.get("/staff")["items"][1]["name"] == "𠮷田"
