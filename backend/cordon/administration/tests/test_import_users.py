import pytest

from cordon.accounts.models import User
from cordon.accounts.tests.factories import UserFactory
from cordon.administration.tests.helpers import import_content, list_issues
from cordon.locations.tests.factories import PlantFactory, ZoneFactory

pytestmark = pytest.mark.django_db

USERS_CSV = """Name,Email,Roles,Plants,Zones,HOD email
Luis Ortega,luis@example.test,reporter; assignee,Riverside,Warehouse/Dock,hana@example.test
Hana Sato,hana@example.test,HOD,riverside,,
"""


def test_import_links_plants_zones_and_hod_of_later_row(zone):
    import_content("users", USERS_CSV)

    user = User.objects.get(email="luis@example.test")
    assert (user.plants.get(), user.zones.get(), user.hod.name) == (zone.plant, zone, "Hana Sato")


def test_second_import_changes_nothing(zone):
    import_content("users", USERS_CSV)

    result = import_content("users", USERS_CSV)

    assert (result.changes, result.unchanged_count) == ([], 2)


def test_import_updates_each_user_with_own_values(zone):
    import_content("users", USERS_CSV)

    import_content(
        "users", "Name,Email,Phone\nLuis,luis@example.test,111\nHana,hana@example.test,222"
    )

    assert dict(User.objects.values_list("name", "phone")) == {"Luis": "111", "Hana": "222"}


def test_preview_stores_nothing(zone):
    result = import_content("users", USERS_CSV, is_preview=True)

    assert (result.created_count, User.objects.count()) == (2, 0)


def test_one_invalid_row_stores_nothing(zone):
    import_content("users", USERS_CSV + "Ana,ana@example.test,pilot,,,\n")

    assert not User.objects.exists()


def test_blank_cells_keep_stored_values(create_member):
    create_member("ehs", name="Ana", email="ana@example.test", phone="555 0100", is_active=False)

    result = import_content(
        "users", "Name,Email,Roles,Plants,Phone,Active\nAna,ana@example.test,,,,"
    )

    assert result.unchanged_count == 1


def test_numeric_phone_keeps_stored_plus_sign():
    UserFactory(name="Ana", email="ana@example.test", phone="+91 98765 43210")

    result = import_content("users", "Name,Email,Phone\nAna,ana@example.test,919876543210")

    assert result.unchanged_count == 1


def test_plant_name_may_contain_comma(plant):
    PlantFactory(name="Mill, North")

    import_content("users", 'Name,Email,Plants\nAna,ana@example.test,"Mill, North; Riverside"')

    assert User.objects.get().plants.count() == 2


def test_move_to_another_plant_ends_charge_of_zones(zone, create_member):
    zone.in_charges.add(create_member("assignee", email="ana@example.test"))
    PlantFactory(name="Hillcrest")

    import_content("users", "Name,Email,Plants\nAna,ana@example.test,Hillcrest")

    assert not zone.in_charges.exists()


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        (",ana@example.test,,,,", "Name", "required"),
        ("Ana,ana@example.test,admin,,,", "Roles", "admin_requires_ehs"),
        ("Ana,ana@example.test,,Atlantis,,", "Plants", "unknown_plant"),
        ("Ana,ana@example.test,assignee,Riverside,Roof,", "Zones", "unknown_zone"),
        ("Ana,ana@example.test,reporter,Riverside,Dock,", "Zones", "zones_require_assignee"),
        ("Ana,ana@example.test,,,,nobody@example.test", "HOD email", "unknown_hod"),
        ("Ana,ana@example.test,hod,,,ana@example.test", "HOD email", "hod_is_self"),
        ("Ana,LUIS@example.test,,,,", "Email", "conflicting_row"),
        ("Ada,ada@example.test,ehs,,,", "Roles", "last_admin"),
    ],
)
def test_issue_names_row_and_column(admin, zone, row, expected_column, expected_code):
    result = import_content("users", USERS_CSV + row)

    assert list_issues(result) == [(4, expected_column, expected_code)]


def test_zone_name_in_two_areas_is_ambiguous(zone):
    ZoneFactory(plant=zone.plant, name="Dock")

    result = import_content("users", USERS_CSV.replace("Warehouse/Dock", "Dock"))

    assert list_issues(result) == [(2, "Zones", "ambiguous_zone")]


def test_query_count_does_not_grow_with_rows(zone, django_assert_max_num_queries):
    rows = [f"User {index},u{index}@example.test,assignee,Riverside,Dock," for index in range(300)]

    with django_assert_max_num_queries(20):
        result = import_content("users", USERS_CSV + "\n".join(rows))

    assert result.created_count == 302
