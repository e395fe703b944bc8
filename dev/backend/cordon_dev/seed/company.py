"""The sample company: its sites, people and test logins. Phone numbers are fictional."""

from dataclasses import dataclass

from cordon.accounts.models import Role, User
from cordon.locations.models import Area, Plant, PlantType, Zone

EMAIL_DOMAIN = "cordon.test"

RIVERSIDE = "Riverside Plant"
HILLCREST = "Hillcrest Farm"
HEAD_OFFICE = "Head Office"


@dataclass(frozen=True)
class SamplePlant:
    name: str
    type: PlantType
    time_zone: str
    emergency_phone: str
    zone_names_by_area: dict[str, tuple[str, ...]]


@dataclass(frozen=True)
class SampleUser:
    login: str
    name: str
    roles: tuple[Role, ...] = ()
    plant_names: tuple[str, ...] = (RIVERSIDE,)
    hod_login: str | None = None
    # None puts an assignee in charge of every zone of their plants.
    area_names: tuple[str, ...] | None = None
    is_active: bool = True


PLANTS = (
    SamplePlant(
        RIVERSIDE,
        PlantType.PROCESSING,
        "America/Chicago",
        "+1 312 555 0199",
        {
            "Warehouse": (
                "Loading dock",
                "Dispatch bay",
                "Cold store 1",
                "Cold store 2",
                "Dry goods racks",
            ),
            "Production": (
                "Mill floor",
                "Mixing room",
                "Packing line 1",
                "Packing line 2",
                "Wash bay",
            ),
            "Utilities": ("Boiler room", "Compressor room", "Workshop"),
            "Staff block": ("Canteen", "Quality lab", "Shift office"),
            "Yard": ("Fuel store", "Waste compound"),
        },
    ),
    SamplePlant(
        HILLCREST,
        PlantType.FARM,
        "America/Denver",
        "+1 303 555 0199",
        {
            "Farmyard": ("Machine shed", "Grain dryer", "Diesel tank"),
            "Fields": ("Irrigation pond", "Pump house"),
        },
    ),
    SamplePlant(
        HEAD_OFFICE,
        PlantType.OFFICE,
        "America/New_York",
        "+1 212 555 0199",
        {"Ground floor": ("Reception", "Post room"), "First floor": ("Sales desks", "Kitchen")},
    ),
)

OTHER_SITES = (HILLCREST, HEAD_OFFICE)

# An HOD comes before the users who report to them.
USERS = (
    SampleUser("hod", "Grace Okafor", (Role.HOD,)),
    SampleUser("management", "Daniel Brandt", (Role.MANAGEMENT,)),
    SampleUser("admin", "Maya Lindqvist", (Role.EHS, Role.ADMIN)),
    SampleUser("ehs", "Priya Nair", (Role.EHS,)),
    SampleUser("assignee", "Luis Ortega", (Role.ASSIGNEE,), hod_login="hod"),
    SampleUser("reporter", "Ana Reyes"),
    SampleUser("new-reporter", "Sam Whitaker"),
    SampleUser("inactive", "Victor Hale", is_active=False),
    SampleUser("second-plant-ehs", "Hannah Cole", (Role.EHS,), (HILLCREST,)),
    SampleUser("mei.tan", "Mei Tan", (Role.ASSIGNEE,), hod_login="hod", area_names=("Production",)),
    SampleUser(
        "omar.haddad",
        "Omar Haddad",
        (Role.ASSIGNEE,),
        hod_login="hod",
        area_names=("Utilities", "Yard"),
    ),
    SampleUser("ravi.kumar", "Ravi Kumar"),
    SampleUser("joy.mensah", "Joy Mensah"),
    SampleUser("tomas.novak", "Tomás Novak"),
    SampleUser("elena.petrova", "Elena Petrova"),
    SampleUser("ruth.adler", "Ruth Adler", (Role.HOD, Role.MANAGEMENT), OTHER_SITES),
    SampleUser("kofi.boateng", "Kofi Boateng", (Role.EHS,), OTHER_SITES),
    SampleUser("jack.moreno", "Jack Moreno", (Role.ASSIGNEE,), (HILLCREST,), "ruth.adler"),
    SampleUser("rosa.vega", "Rosa Vega", plant_names=(HILLCREST,)),
    SampleUser("ben.carter", "Ben Carter", plant_names=(HILLCREST,)),
    SampleUser("nora.fischer", "Nora Fischer", (Role.EHS,), (HEAD_OFFICE,)),
    SampleUser("ivan.silva", "Ivan Silva", (Role.ASSIGNEE,), (HEAD_OFFICE,), "ruth.adler"),
    SampleUser("leah.kim", "Leah Kim", plant_names=(HEAD_OFFICE,)),
)


@dataclass(frozen=True)
class Company:
    users_by_login: dict[str, User]
    zones_by_name: dict[str, Zone]


def create_locations(sample_plant: SamplePlant) -> list[Zone]:
    plant = Plant.objects.create(
        name=sample_plant.name,
        type=sample_plant.type,
        time_zone=sample_plant.time_zone,
        emergency_phone=sample_plant.emergency_phone,
    )
    zones = []
    for area_name, zone_names in sample_plant.zone_names_by_area.items():
        area = Area.objects.create(plant=plant, name=area_name)
        zones += [Zone.objects.create(plant=plant, area=area, name=name) for name in zone_names]
    return zones


def create_user(sample_user: SampleUser, *, phone: str, hod: User | None) -> User:
    user = User.objects.create(
        name=sample_user.name,
        email=f"{sample_user.login}@{EMAIL_DOMAIN}",
        phone=phone,
        roles=[Role.REPORTER.value, *(role.value for role in sample_user.roles)],
        hod=hod,
        is_active=sample_user.is_active,
    )
    user.plants.set(Plant.objects.filter(name__in=sample_user.plant_names))
    if Role.ASSIGNEE in sample_user.roles:
        zones = Zone.objects.filter(plant__name__in=sample_user.plant_names)
        if sample_user.area_names is not None:
            zones = zones.filter(area__name__in=sample_user.area_names)
        user.zones.set(zones)
    return user


def create_company() -> Company:
    zones = [zone for sample_plant in PLANTS for zone in create_locations(sample_plant)]
    users_by_login: dict[str, User] = {}
    for index, sample_user in enumerate(USERS):
        users_by_login[sample_user.login] = create_user(
            sample_user,
            phone=f"+1 312 555 01{index:02}",
            hod=users_by_login[sample_user.hod_login] if sample_user.hod_login else None,
        )
    return Company(users_by_login, {zone.name: zone for zone in zones})
