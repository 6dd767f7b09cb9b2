from sqlmodel import Session


def seed_groups(session: Session) -> None:
    pass
