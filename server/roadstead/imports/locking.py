import zlib

from sqlmodel import Session, func, select

IMPORT_LOCK_KEY = zlib.crc32(b"roadstead.imports")


def lock_imports(session: Session) -> None:
    """Serialise seeds and imports until the transaction ends, so that two cannot race."""
    session.exec(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))
