from cordon.locations.tests.factories import ZoneFactory


def test_profile_lists_plants_and_zones(create_client, user):
    zone = ZoneFactory(in_charges=[user])
    zone.plant.members.add(user)

    profile = create_client(user).get("/me").json()

    assert (profile["plantIds"], profile["zoneIds"]) == ([str(zone.plant_id)], [str(zone.id)])


def test_preferences_are_stored(create_client, user):
    create_client(user).patch("/me", {"pushEnabled": False, "language": "hi"})

    user.refresh_from_db()
    assert (user.push_enabled, user.language) == (False, "hi")


def test_user_cannot_change_own_roles(create_client, user):
    create_client(user).patch("/me", {"roles": ["ehs", "admin"]})

    user.refresh_from_db()
    assert user.roles == ["reporter"]
