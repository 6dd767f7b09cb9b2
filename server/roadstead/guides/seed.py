from sqlmodel import Session


def seed_guides(session: Session) -> None:
    pass
