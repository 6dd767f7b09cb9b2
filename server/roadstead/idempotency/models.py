from datetime import datetime

from sqlmodel import Field, SQLModel

from roadstead.columns import define_reference, define_timestamp


class IdempotencyRecord(SQLModel, table=True):
    __tablename__ = "idempotency_records"

    user_id: int = define_reference("users.id", "CASCADE", primary_key=True)
    key: str = Field(primary_key=True)
    operation: str
    response_json: str | None = None
    created_at: datetime = define_timestamp()
