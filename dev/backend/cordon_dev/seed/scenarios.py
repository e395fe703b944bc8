"""The kinds of hazard in the sample data. Each text matches its scene's pictures."""

from dataclasses import dataclass

from cordon.hazards.choices import Category, ControlType, Risk

from .illustrations import Scene, outdoors, production, warehouse


@dataclass(frozen=True)
class Scenario:
    scene: Scene
    category: Category
    risk: Risk
    # A repeated name makes that zone more frequent in the history.
    zone_names: tuple[str, ...]
    descriptions: tuple[str, ...]
    fix: str
    control_type: ControlType
    root_cause: str
    # An inadequate first action, and the reason for which EHS returns it.
    temporary_fix: str
    return_reason: str


BLOCKED_EXIT = Scenario(
    warehouse.draw_fire_exit,
    Category.SAFETY,
    Risk.HIGH,
    ("Loading dock", "Loading dock", "Loading dock", "Dry goods racks", "Post room"),
    (
        "Pallet of cartons is blocking the fire exit",
        "Fire exit doors will not open fully, stock is stacked against them",
        "Morning delivery was left across the emergency exit",
    ),
    "Moved the stock, painted a keep-clear box and briefed every shift.",
    ControlType.ADMINISTRATIVE,
    "Deliveries have no marked drop-off point when the racks are full.",
    "Moved the pallet and told the driver.",
    "Stock was back in the doorway this morning. Please mark the floor.",
)
FORKLIFT = Scenario(
    warehouse.draw_forklift_route,
    Category.NEAR_MISS,
    Risk.MEDIUM,
    ("Loading dock", "Dispatch bay", "Cold store 2"),
    (
        "Forklift nearly hit a picker beside the roller door",
        "Driver could not see past the load and stopped a step away from me",
        "Had to jump out of the way of a forklift, there is no walkway here",
    ),
    "Marked a walkway and fitted bollards between it and the forklift route.",
    ControlType.ENGINEERING,
    "People and vehicles share one route through the door.",
    "Reminded drivers to sound the horn at the door.",
    "A reminder is not enough. People need to be kept apart from the trucks.",
)
FALLING_STOCK = Scenario(
    warehouse.draw_storage_rack,
    Category.NEAR_MISS,
    Risk.MEDIUM,
    ("Cold store 1", "Cold store 2", "Dry goods racks"),
    (
        "Carton of tins fell from the top rack into the aisle",
        "A box came off the upper shelf seconds after I walked past",
    ),
    "Fitted mesh panels along the top level of the rack.",
    ControlType.ENGINEERING,
    "Part-picked pallets go back up without being wrapped.",
    "Restacked the pallet and cleared the aisle.",
    "The next loose carton will fall the same way. Please fit mesh.",
)
EXTINGUISHER = Scenario(
    warehouse.draw_extinguisher,
    Category.SAFETY,
    Risk.LOW,
    ("Fuel store", "Canteen", "Dispatch bay", "Machine shed", "Reception"),
    (
        "Extinguisher is rusted and past its service date",
        "Bracket is broken and the extinguisher is standing on the floor",
        "Gauge on the fire extinguisher is in the red",
    ),
    "Replaced the extinguisher and hung it on a new bracket.",
    ControlType.SUBSTITUTION,
    "This fire point was missing from the monthly checklist.",
    "Cleaned the extinguisher and hung it back up.",
    "The base is still corroded. It needs replacing, not cleaning.",
)
WATER_LEAK = Scenario(
    production.draw_pipe_joint,
    Category.SAFETY,
    Risk.MEDIUM,
    ("Wash bay", "Boiler room", "Mixing room", "Pump house", "Kitchen"),
    (
        "Pipe joint is dripping and the floor is slippery",
        "Large puddle across the walkway from the overhead pipe",
        "Rusty flange leaks whenever the pump runs",
    ),
    "Replaced the corroded joint and laid a drainage mat.",
    ControlType.ELIMINATION,
    "The gasket was not rated for the cleaning chemical.",
    "Mopped the floor and put out a wet floor sign.",
    "The joint is still dripping. Please repair the leak itself.",
)
MISSING_GUARD = Scenario(
    production.draw_belt_drive,
    Category.SAFETY,
    Risk.HIGH,
    ("Packing line 1", "Packing line 2", "Grain dryer"),
    (
        "Guard is off the conveyor drive and the belt is exposed",
        "Conveyor is running with its belt cover lying on the floor",
    ),
    "Fitted a mesh guard with an interlock that stops the drive when it opens.",
    ControlType.ENGINEERING,
    "The guard had to come off to clear every jam.",
    "Hung the guard back on and spoke to the operators.",
    "It still lifts off without a tool. Please bolt or interlock it.",
)
OPEN_BOARD = Scenario(
    production.draw_distribution_board,
    Category.SAFETY,
    Risk.HIGH,
    ("Compressor room", "Workshop", "Pump house"),
    (
        "Distribution board has no cover, live wiring is exposed",
        "Loose wires are hanging out of the electrical panel",
    ),
    "Isolated the board, terminated the cables and fitted a lockable door.",
    ControlType.ENGINEERING,
    "The contractor's permit was closed without a final inspection.",
    "Taped the cable ends and put up a warning notice.",
    "Tape is not a repair. The board needs its door and a lock.",
)
FLOUR_DUST = Scenario(
    production.draw_hopper,
    Category.HEALTH,
    Risk.MEDIUM,
    ("Mill floor", "Mixing room"),
    (
        "Thick flour dust when bags are tipped into the hopper",
        "Dust at the hopper leaves us coughing by the end of the shift",
        "Cloud of flour over the tipping station, hard to breathe",
    ),
    "Refitted the extraction hood over the hopper and tested its airflow.",
    ControlType.ENGINEERING,
    "The hood is taken down for deep cleaning and not always put back.",
    "Handed out dust masks to the shift.",
    "Masks are a stopgap. The dust has to be extracted at the hopper.",
)
TRAILING_CABLE = Scenario(
    production.draw_desk_cable,
    Category.SAFETY,
    Risk.LOW,
    ("Sales desks", "Shift office", "Quality lab"),
    (
        "Extension lead trails across the floor beside the desk",
        "Caught my foot on the cable between the desk and the socket",
    ),
    "Removed the extension lead and ran the cable in trunking along the wall.",
    ControlType.ELIMINATION,
    "The desk was moved away from its socket.",
    "Pushed the lead under the desk.",
    "It has worked its way out again. Please fix it to the wall.",
)
OIL_LEAK = Scenario(
    outdoors.draw_oil_drums,
    Category.ENVIRONMENT,
    Risk.MEDIUM,
    ("Fuel store", "Diesel tank"),
    (
        "Oil drum is leaking towards the storm drain",
        "Drums are standing on bare concrete and one has rusted through",
    ),
    "Cleaned up the oil, replaced the drum and put both on a spill pallet.",
    ControlType.ENGINEERING,
    "More drums were ordered than the spill pallets can hold.",
    "Spread absorbent granules over the oil.",
    "The drums are still next to the drain with nothing under them.",
)
OVERFLOWING_WASTE = Scenario(
    outdoors.draw_waste_bins,
    Category.ENVIRONMENT,
    Risk.LOW,
    ("Waste compound", "Machine shed"),
    (
        "Bins are overflowing and litter is blowing across the yard",
        "Waste bags are piled on the ground and attracting birds",
    ),
    "Cleared the area and booked a second collection each week.",
    ControlType.ADMINISTRATIVE,
    "Collections were not increased for the busy season.",
    "Swept up the litter.",
    "The bins were full again two days later. We need more collections.",
)
BROKEN_FENCE = Scenario(
    outdoors.draw_pond_fence,
    Category.SAFETY,
    Risk.MEDIUM,
    ("Irrigation pond",),
    (
        "Fence is down beside the pond, anyone could fall in",
        "Two rails are broken on the pond fence near the track",
    ),
    "Replaced the rails and put up a deep water sign.",
    ControlType.ENGINEERING,
    "Trailers clip the fence when they turn.",
    "Tied a rope across the gap.",
    "A rope will not stop a fall. Please replace the rails.",
)

SCENARIOS = (
    BLOCKED_EXIT,
    FORKLIFT,
    FALLING_STOCK,
    EXTINGUISHER,
    WATER_LEAK,
    MISSING_GUARD,
    OPEN_BOARD,
    FLOUR_DUST,
    TRAILING_CABLE,
    OIL_LEAK,
    OVERFLOWING_WASTE,
    BROKEN_FENCE,
)
