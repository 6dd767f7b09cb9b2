"""The average rating and the popularity of a place."""

from bisect import bisect_right

# The place index holds the bucket, so that a view seldom changes an indexed row.
POPULARITY_BUCKET_THRESHOLDS = (2.0, 5.0, 12.0, 30.0, 75.0, 200.0, 500.0)


def compute_average_rating(rating_sum: int, review_count: int) -> float | None:
    """Round half up to one decimal, in integers: `round(17 / 4, 1)` would give 4.2."""
    if review_count == 0:
        return None
    return (rating_sum * 20 + review_count) // (review_count * 2) / 10


def get_popularity_bucket(popularity: float) -> int:
    return bisect_right(POPULARITY_BUCKET_THRESHOLDS, popularity)
