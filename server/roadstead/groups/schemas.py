from roadstead.groups.models import Landscape
from roadstead.schemas import Id, ResponseSchema


class GroupResponse(ResponseSchema):
    id: Id
    name: str
    region: str
    description: str
    landscape: Landscape
    member_count: int
    is_member: bool


class GroupList(ResponseSchema):
    items: list[GroupResponse]
