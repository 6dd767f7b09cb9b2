from datetime import date

from sqlmodel import Field, SQLModel

from roadstead.columns import define_reference


class DailyView(SQLModel, table=True):
    __tablename__ = "daily_views"

    place_id: int = define_reference("places.id", "CASCADE", primary_key=True)
    day: date = Field(primary_key=True, index=True)
    count: int


class DailySalt(SQLModel, table=True):
    __tablename__ = "daily_salts"

    day: date = Field(primary_key=True)
    salt: str


class CountedView(SQLModel, table=True):
    """A salted hash of viewer and place. It is deleted with its salt at the daily roll-up."""

    __tablename__ = "counted_views"

    day: date = Field(primary_key=True, foreign_key="daily_salts.day", ondelete="CASCADE")
    view_hash: str = Field(primary_key=True)
