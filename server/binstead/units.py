"""Exact unit conversions and the rounding rule of every stored quantity."""

from decimal import ROUND_HALF_UP, Decimal

METRES_PER_FOOT = Decimal("0.3048")
KILOGRAMS_PER_POUND = Decimal("0.45359237")
BUSHELS_PER_CUBIC_FOOT = Decimal("0.8036")


def round_half_up(value: Decimal, decimal_places: int) -> Decimal:
    """Round ties away from zero; the built-in round() rounds them to even."""
    return value.quantize(Decimal(1).scaleb(-decimal_places), ROUND_HALF_UP)
