import pytest

from cordon.administration.tests.helpers import import_content, list_issues
from cordon.locations.models import Area, Plant, Zone

pytestmark = pytest.mark.django_db

LOCATIONS_CSV = """Plant,Area,Zone,Plant type,Time zone,Emergency number,Active
Hillcrest,Barns,Barn 1,Farm,asia/kolkata,112,
HILLCREST,barns,Barn 2,,,,no
Hillcrest,Yard,Fuel store,farm,Asia/Kolkata,112,yes
"""


def test_import_builds_tree_from_repeated_names():
    import_content("locations", LOCATIONS_CSV)

    assert set(Zone.objects.values_list("plant__name", "area__name", "name", "is_active")) == {
        ("Hillcrest", "Barns", "Barn 1", True),
        ("Hillcrest", "Barns", "Barn 2", False),
        ("Hillcrest", "Yard", "Fuel store", True),
    }


@pytest.mark.parametrize("title", ["Site:,Hillcrest", "Plant (March list)"])
def test_title_that_names_a_column_is_not_the_header(title):
    import_content("locations", f"{title}\n{LOCATIONS_CSV}")

    assert Zone.objects.count() == 3


def test_import_sets_plant_details():
    import_content("locations", LOCATIONS_CSV)

    details = Plant.objects.values_list("type", "time_zone", "emergency_phone").get()
    assert details == ("farm", "Asia/Kolkata", "112")


def test_importing_admin_joins_new_plant(admin):
    import_content("locations", LOCATIONS_CSV, actor=admin)

    assert admin.plants.get().name == "Hillcrest"


def test_second_import_changes_nothing():
    import_content("locations", LOCATIONS_CSV)

    result = import_content("locations", LOCATIONS_CSV)

    assert (result.changes, result.unchanged_count) == ([], 6)


@pytest.mark.parametrize(
    "spelling", ["Cook\u2019s line \u2013 1", "Cook's line - 1.", "Ｃook's line - 1"]
)
def test_typographic_variant_of_name_creates_no_duplicate(spelling):
    import_content("locations", LOCATIONS_CSV + "Hillcrest,Yard,Cook's line - 1")

    result = import_content("locations", f"{LOCATIONS_CSV}Hillcrest,Yard,{spelling}")

    assert result.changes == []


def test_update_keeps_qr_token(zone):
    import_content("locations", "Plant,Area,Zone,Active\nRiverside,Warehouse,Dock,no")

    assert Zone.objects.values_list("qr_token", "is_active").get() == (zone.qr_token, False)


def test_one_invalid_row_stores_nothing():
    import_content("locations", LOCATIONS_CSV + ",Yard,Gate,,,,")

    assert not Area.objects.exists()


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        ("Hillcrest,,Gate,,,,", "Area", "required"),
        ("Office,,,,,,", "Time zone", "required"),
        ("Office,,,,IST,,", "Time zone", "unknown_time_zone"),
        ("Hillcrest,,,mine,,,", "Plant type", "unknown_plant_type"),
        ("Hillcrest,,,office,,,", "Plant type", "conflicting_row"),
        ("Hillcrest,,,,,,maybe", "Active", "invalid_boolean"),
    ],
)
def test_issue_names_row_and_column(row, expected_column, expected_code):
    result = import_content("locations", LOCATIONS_CSV + row)

    assert list_issues(result) == [(5, expected_column, expected_code)]
