from binstead.schemas import Name, RequestModel


class UserUpdate(RequestModel):
    display_name: Name
