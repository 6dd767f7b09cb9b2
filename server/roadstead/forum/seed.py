from sqlmodel import Session


def seed_categories(session: Session) -> None:
    pass
