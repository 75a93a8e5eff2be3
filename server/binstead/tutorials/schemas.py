from pydantic import Field, RootModel

from binstead.schemas import RequestModel, ResponseModel

URL_DESCRIPTION = "A path to append to the API's base URL."


class CatalogEntry(RequestModel):
    """An item of catalog.json."""

    id: str
    title: str
    topic: str
    duration_sec: int


class Tutorial(ResponseModel):
    id: str
    title: str
    topic: str
    duration_sec: int
    video_url: str = Field(description=URL_DESCRIPTION)
    thumb_url: str = Field(description=URL_DESCRIPTION)
    order: int


class TutorialList(RootModel[list[Tutorial]]):
    pass


class MediaPath(RequestModel):
    name: str
