"""The test logins."""

from sqlmodel import Session

from roadstead.auth.hashing import hash_password
from roadstead.auth.models import User

PASSWORD = "sample-password"
MEMBER_EMAIL = "ana@example.com"
MODERATOR_EMAIL = "moderator@example.com"

# Email address, display name, boat name and home port.
PROFILES = [
    (MEMBER_EMAIL, "Ana Sample", "Tramuntana", "Palma"),
    ("ben@example.com", "Ben Sample", "Kittiwake", "Falmouth"),
    ("chloe@example.com", "Chloé Sample", "Belle Étoile", "Le Marin"),
    ("dimitri@example.com", "Dimitri Sample", "Meltemi", "Lefkada"),
    ("elif@example.com", "Elif Sample", "Yakamoz", "Göcek"),
    (MODERATOR_EMAIL, "Mara Sample", "Bonaca", "Split"),
]


def create_members(session: Session) -> list[User]:
    password_hash = hash_password(PASSWORD)
    members = [
        User(
            email=email,
            password_hash=password_hash,
            display_name=display_name,
            boat_name=boat_name,
            home_port=home_port,
            is_email_verified=True,
            is_moderator=email == MODERATOR_EMAIL,
        )
        for email, display_name, boat_name, home_port in PROFILES
    ]
    session.add_all(members)
    session.flush()
    return members
