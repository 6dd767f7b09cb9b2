from datetime import date

from sqlmodel import Field, SQLModel


class JobRun(SQLModel, table=True):
    """Records that a daily job has run, so that only one worker runs it."""

    __tablename__ = "job_runs"

    job_name: str = Field(primary_key=True)
    day: date = Field(primary_key=True)
