from binstead.fields import Name
from binstead.schemas import RequestModel


class UserUpdate(RequestModel):
    display_name: Name
