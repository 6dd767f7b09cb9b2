from datetime import datetime

from sqlmodel import SQLModel

from roadstead.columns import define_reference, define_timestamp


class Favourite(SQLModel, table=True):
    __tablename__ = "favourites"

    user_id: int = define_reference("users.id", "CASCADE", primary_key=True)
    place_id: int = define_reference("places.id", "CASCADE", primary_key=True, index=True)
    added_at: datetime = define_timestamp()
