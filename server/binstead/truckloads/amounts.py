"""Pure rules that give a load's bushels: scale weights and drying shrink."""

from collections.abc import Mapping
from decimal import Decimal

from binstead.errors import InvalidFieldError
from binstead.units import KILOGRAMS_PER_POUND, round_half_up

AMOUNT_FORMS = (
    ("bushels",),
    ("gross_lb", "tare_lb"),
    ("net_lb",),
    ("gross_kg", "tare_kg"),
    ("net_kg",),
)
AMOUNT_FIELDS = {name for form in AMOUNT_FORMS for name in form}
WEIGHT_FIELDS = AMOUNT_FIELDS - {"bushels"}


def calculate_bushels(values: Mapping[str, Decimal | None], test_weight: Decimal | None) -> Decimal:
    """Return the bushels of `values`, whose non-null fields must be one of AMOUNT_FORMS."""
    amount = {name: value for name, value in values.items() if value is not None}
    form = _get_amount_form(amount)
    if "bushels" in form:
        return amount["bushels"]
    if test_weight is None:
        raise InvalidFieldError("test_weight_lb_per_bu", "is required with a scale weight")

    units_per_pound = KILOGRAMS_PER_POUND if form[0].endswith("_kg") else 1
    net_weight = _calculate_net_weight(amount, form)
    bushels = round_half_up(net_weight / (test_weight * units_per_pound), 1)
    if bushels == 0:
        raise InvalidFieldError("bushels", f"rounds to 0 for a net weight of {net_weight}")
    return bushels


def calculate_dried_bushels(
    bushels: Decimal, moisture_pct: Decimal | None, target_moisture_pct: Decimal
) -> Decimal:
    """Return the bushels left after drying, which conserves the dry matter."""
    if moisture_pct is None:
        raise InvalidFieldError("target_moisture_pct", "requires a known source moisture")
    if target_moisture_pct > moisture_pct:
        raise InvalidFieldError("target_moisture_pct", f"exceeds the source's {moisture_pct}")
    return round_half_up(bushels * (100 - moisture_pct) / (100 - target_moisture_pct), 1)


def _get_amount_form(amount: Mapping[str, Decimal]) -> tuple[str, ...]:
    forms = [form for form in AMOUNT_FORMS if amount.keys() & form]
    if len(forms) != 1:
        problem = f"or one scale weight is required, got {len(forms)} amounts"
        raise InvalidFieldError("bushels", problem)
    for name in forms[0]:
        if name not in amount:
            raise InvalidFieldError(name, "is required: gross and tare are given together")
    return forms[0]


def _calculate_net_weight(amount: Mapping[str, Decimal], form: tuple[str, ...]) -> Decimal:
    if len(form) == 1:
        return amount[form[0]]
    gross_name, tare_name = form
    if amount[tare_name] >= amount[gross_name]:
        raise InvalidFieldError(tare_name, f"must be less than the gross {amount[gross_name]}")
    return amount[gross_name] - amount[tare_name]
