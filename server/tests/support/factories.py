from dataclasses import dataclass
from itertools import count

from roadstead.auth.hashing import hash_password
from roadstead.auth.models import User
from roadstead.auth.service import create_token
from roadstead.places.creation import insert_places
from roadstead.places.models import Place

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)


@dataclass
class SignedInUser:
    id: int
    email: str
    headers: dict[str, str]


class Factory:
    """Inserts committed rows with valid defaults."""

    def __init__(self, database):
        self.database = database
        self.sequence = count(1)

    def create_member(self, **fields):
        number = next(self.sequence)
        defaults = {
            "email": f"member{number}@example.com",
            "display_name": f"Member {number}",
            "password_hash": PASSWORD_HASH,
            "is_email_verified": True,
        }
        user = User(**defaults | fields)
        with self.database.begin_transaction() as session:
            session.add(user)
            session.flush()
            token = create_token(session, user)
        return SignedInUser(user.id, user.email, {"Authorization": f"Bearer {token}"})

    def create_moderator(self):
        return self.create_member(is_moderator=True)

    def create_place(self, **fields):
        number = next(self.sequence)
        defaults = {
            "name": f"Anchorage {number}",
            "type": "anchorage",
            "lat": 38.6 + number / 100 % 0.5,
            "lon": 20.5,
            "country_code": "GR",
            "time_zone": "Europe/Athens",
        }
        with self.database.begin_transaction() as session:
            place = Place(**defaults | fields)
            insert_places(session, [place])
        return place
