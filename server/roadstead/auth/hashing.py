"""Hashes of passwords, tokens and codes."""

import hashlib
import secrets
from functools import cache
from threading import BoundedSemaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Each argon2 computation allocates 64 MiB.
hashing_semaphore = BoundedSemaphore(2)
password_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    with hashing_semaphore:
        return password_hasher.hash(password)


def verify_password(password_hash: str, password: str) -> bool:
    with hashing_semaphore:
        try:
            return password_hasher.verify(password_hash, password)
        except VerifyMismatchError:
            return False


@cache
def get_dummy_password_hash() -> str:
    """Return a hash to verify for an unknown address, so that timing does not reveal it."""
    return hash_password(secrets.token_urlsafe())


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
