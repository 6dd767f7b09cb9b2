from sqlmodel import Session


def roll_up_views(session: Session) -> None:
    pass
