"""The public edit history of a place."""

from pydantic.alias_generators import to_camel
from sqlalchemy import exists
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select

from roadstead.auth.authors import serialize_author
from roadstead.auth.models import User
from roadstead.pagination import limit_to_page, split_page
from roadstead.places.models import PlaceEdit
from roadstead.places.schemas import FieldChange, PlaceEditList, PlaceEditResponse


def read_edit_page(session: Session, place_id: int, cursor: str | None) -> PlaceEditList:
    later_edit = aliased(PlaceEdit)
    is_reverted = exists().where(col(later_edit.reverted_edit_id) == PlaceEdit.id)
    statement = (
        select(PlaceEdit, User, is_reverted)
        .outerjoin(User, col(User.id) == PlaceEdit.user_id)
        .where(PlaceEdit.place_id == place_id)
    )
    statement = limit_to_page(statement, col(PlaceEdit.created_at), col(PlaceEdit.id), cursor)
    rows, next_cursor = split_page(
        session.exec(statement).all(), lambda row: (row[0].created_at, row[0].id)
    )
    return PlaceEditList(items=[serialize_edit(*row) for row in rows], next_cursor=next_cursor)


def serialize_edit(edit: PlaceEdit, user: User | None, is_reverted: bool) -> PlaceEditResponse:
    return PlaceEditResponse(
        id=edit.id,
        place_id=edit.place_id,
        user_id=edit.user_id,
        author=serialize_author(user) if edit.source is None else None,
        source=edit.source,
        version=edit.version,
        changed_fields={
            to_camel(name): FieldChange(**change) for name, change in edit.changed_fields.items()
        },
        reverted_edit_id=edit.reverted_edit_id,
        is_reverted=is_reverted,
        created_at=edit.created_at,
    )
