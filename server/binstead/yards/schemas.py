from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from binstead.fields import Name, ShortText
from binstead.schemas import RequestModel, ResponseModel
from binstead.yards.models import ElementKind

MAX_CANVAS_METRES = 1000
DEFAULT_CANVAS_METRES = 120

Metres = Annotated[float, Field(strict=True, ge=0, le=MAX_CANVAS_METRES)]
CanvasLength = Annotated[Metres, Field(ge=20)]
ElementLength = Annotated[Metres, Field(gt=0)]
Rotation = Annotated[float, Field(strict=True, ge=0, lt=360)]


class YardCreate(RequestModel):
    id: UUID
    name: Name
    canvas_width: CanvasLength = DEFAULT_CANVAS_METRES
    canvas_height: CanvasLength = DEFAULT_CANVAS_METRES


class YardUpdate(RequestModel):
    name: Name | MISSING = MISSING
    canvas_width: CanvasLength | MISSING = MISSING
    canvas_height: CanvasLength | MISSING = MISSING


class Yard(ResponseModel):
    id: UUID
    farm_id: UUID
    name: str
    sort_order: int
    canvas_width: float
    canvas_height: float


class LayoutElementPut(RequestModel):
    yard_id: UUID
    kind: ElementKind
    x: Metres
    y: Metres
    rotation: Rotation
    width: ElementLength
    height: ElementLength
    text: ShortText = None


class LayoutElementUpdate(RequestModel):
    """An omitted field keeps its value."""

    x: Metres | MISSING = MISSING
    y: Metres | MISSING = MISSING
    rotation: Rotation | MISSING = MISSING
    width: ElementLength | MISSING = MISSING
    height: ElementLength | MISSING = MISSING
    text: ShortText = None


class LayoutElementDeleteQuery(RequestModel):
    keeps_bin: bool = Field(default=False, description="Reject an element that has a bin.")


class LayoutElement(ResponseModel):
    """`x` and `y` are the element's centre, in metres."""

    id: UUID
    yard_id: UUID
    kind: ElementKind
    x: float
    y: float
    rotation: float
    width: float
    height: float
    text: str | None
    bin_id: UUID | None
