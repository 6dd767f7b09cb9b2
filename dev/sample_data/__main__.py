"""Load the samples once, and only into a database that dev/stack/database.py created."""

from sqlmodel import Session, select, text

import roadstead.models  # noqa: F401
from roadstead.auth.models import User
from roadstead.config import Settings
from roadstead.database import Database
from sample_data import community, favourites, media, moderation, places, reviews, statistics
from sample_data.members import MEMBER_EMAIL, MODERATOR_EMAIL, PASSWORD, create_members
from stack.database import DEVELOPMENT_COMMENT

FEATURES = [places, reviews, media, favourites, statistics, community, moderation]


def is_development_database(session: Session) -> bool:
    query = text(
        "SELECT shobj_description(oid, 'pg_database') FROM pg_database"
        " WHERE datname = current_database()"
    )
    return bool(session.connection().scalar(query) == DEVELOPMENT_COMMENT)


def main() -> None:
    settings = Settings()
    with Database(settings).begin_transaction() as session:
        if not is_development_database(session):
            print("No sample data or test logins: `npm run dev` did not create this database.")
            return
        if session.exec(select(User.id).limit(1)).first() is None:
            members = create_members(session)
            for feature in FEATURES:
                feature.load_samples(session, settings, members)
                session.flush()
    print(f"Test logins: {MEMBER_EMAIL} and {MODERATOR_EMAIL}, password {PASSWORD}")


main()
