"""Imports every table, so that `metadata` is complete and foreign keys resolve."""

from sqlmodel import SQLModel

import roadstead.auth.models
import roadstead.favourites.models
import roadstead.forum.models
import roadstead.groups.models
import roadstead.guides.models
import roadstead.idempotency.models
import roadstead.jobs.models
import roadstead.media.models
import roadstead.moderation.models
import roadstead.places.models
import roadstead.posts.models
import roadstead.rate_limits.models
import roadstead.reviews.models
import roadstead.statistics.models  # noqa: F401

metadata = SQLModel.metadata
