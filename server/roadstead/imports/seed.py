from sqlmodel import Session


def seed_places(session: Session) -> None:
    pass
