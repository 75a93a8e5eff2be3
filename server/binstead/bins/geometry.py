"""Pure rules that derive a bin's capacity and footprint from its dimensions."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Literal

from binstead.errors import InvalidFieldError
from binstead.units import BUSHELS_PER_CUBIC_FOOT, METRES_PER_FOOT, round_half_up

BinShape = Literal["roundFlat", "roundHopper", "rectFlat"]
LengthUnit = Literal["ft", "m"]
Dimensions = Mapping[str, Decimal]

PI = Decimal("3.14159265358979323846")
DIMENSION_NAMES = ("diameter", "length", "width", "eave_height", "cone_height")
DIMENSION_NAMES_BY_SHAPE: dict[BinShape, tuple[str, ...]] = {
    "roundFlat": ("diameter", "eave_height"),
    "roundHopper": ("diameter", "eave_height", "cone_height"),
    "rectFlat": ("length", "width", "eave_height"),
}
UNITS_PER_FOOT: dict[LengthUnit, Decimal] = {"ft": Decimal(1), "m": METRES_PER_FOOT}
MAX_DIMENSION_FT = 200


def validate_dimensions(
    shape: BinShape, unit: LengthUnit, values: Mapping[str, Decimal | None]
) -> Dimensions:
    """Return the dimensions in `values` that `shape` has; the others are ignored."""
    maximum = MAX_DIMENSION_FT * UNITS_PER_FOOT[unit]
    dimensions = {}
    for name in DIMENSION_NAMES_BY_SHAPE[shape]:
        value = values.get(name)
        if value is None or not 0 < value <= maximum:
            problem = f"must be greater than 0 and at most {maximum} {unit}, got {value}"
            raise InvalidFieldError(name, problem)
        dimensions[name] = value
    return dimensions


def calculate_capacity(shape: BinShape, unit: LengthUnit, dimensions: Dimensions) -> int:
    """Return the level-full volume in whole bushels."""
    feet = _convert_to_feet(unit, dimensions)
    if shape == "rectFlat":
        floor_area = feet["length"] * feet["width"]
    else:
        floor_area = PI * (feet["diameter"] / 2) ** 2
    volume = floor_area * feet["eave_height"]
    if shape == "roundHopper":
        volume += floor_area * feet["cone_height"] / 3

    capacity_bu = int(round_half_up(volume * BUSHELS_PER_CUBIC_FOOT, 0))
    if capacity_bu == 0:
        raise InvalidFieldError("capacity_bu", "rounds to 0 for these dimensions")
    return capacity_bu


def calculate_footprint(
    shape: BinShape, unit: LengthUnit, dimensions: Dimensions
) -> tuple[float, float]:
    """Return the width and height, in metres, of the bin's layout element."""
    names = ("length", "width") if shape == "rectFlat" else ("diameter", "diameter")
    metres_per_unit = METRES_PER_FOOT / UNITS_PER_FOOT[unit]
    width, height = (round_half_up(dimensions[name] * metres_per_unit, 2) for name in names)
    return float(width), float(height)


def _convert_to_feet(unit: LengthUnit, dimensions: Dimensions) -> Dimensions:
    return {name: value / UNITS_PER_FOOT[unit] for name, value in dimensions.items()}
