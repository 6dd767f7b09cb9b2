"""Changes to a member's own account."""

from sqlmodel import Session, col, delete, func, select

from roadstead.auth.models import User
from roadstead.errors import ForbiddenError, UnauthorizedError
from roadstead.favourites.models import Favourite
from roadstead.favourites.service import remove_favourite
from roadstead.groups.service import leave_all_groups
from roadstead.media.images import ProcessedImage
from roadstead.media.store import ImageStore
from roadstead.places.models import Place
from roadstead.profile.schemas import ProfileUpdate

DELETION_LOCK_NAME = "account_deletion"


def lock_user(session: Session, member: User) -> User:
    """Lock the row FOR UPDATE, which also blocks every insert that refers to it."""
    user = session.get(User, member.id, with_for_update=True, populate_existing=True)
    if user is None:
        raise UnauthorizedError("The account was deleted by a concurrent request")
    return user


def apply_profile_update(session: Session, member: User, update: ProfileUpdate) -> User:
    user = lock_user(session, member)
    # The name and boat are shown beside existing content, so changing them is publishing.
    if user.is_suspended:
        raise ForbiddenError("The account is suspended", code="account_suspended")
    return user.sqlmodel_update(update.model_dump(exclude_unset=True, by_alias=False))


def replace_avatar(
    session: Session, store: ImageStore, member: User, image: ProcessedImage | None
) -> User:
    """Set the avatar to `image`, or remove it if `image` is None."""
    user = lock_user(session, member)
    if user.avatar_key is not None:
        store.release_image(user.avatar_key)
    user.avatar_key = None if image is None else store.save_image(image)
    return user


def remove_account(session: Session, store: ImageStore, member: User) -> None:
    """Delete the user and correct the counts that included them.

    Foreign keys do the rest: private rows cascade, and content keeps a NULL author.
    """
    # Two deletions that cascade to the same rows, such as mutual blocks, could deadlock.
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(DELETION_LOCK_NAME))))
    # From here on no favourite or membership can be added, so none escapes its recount.
    user = lock_user(session, member)
    remove_all_favourites(session, user)
    leave_all_groups(session, user)
    if user.avatar_key is not None:
        store.release_image(user.avatar_key)
    session.exec(delete(User).where(col(User.id) == user.id))


def remove_all_favourites(session: Session, user: User) -> None:
    favourite_ids = session.exec(select(Favourite.place_id).filter_by(user_id=user.id)).all()
    added_ids = session.exec(select(Place.id).filter_by(created_by=user.id)).all()
    # Deleting the user also updates the places they added, so all are locked in one id order.
    session.exec(
        select(Place.id)
        .where(col(Place.id).in_({*favourite_ids, *added_ids}))
        .order_by(col(Place.id))
        .with_for_update(key_share=True)
    )
    for place_id in favourite_ids:
        remove_favourite(session, user, place_id)
