"""Levels, which follow lifetime points."""

from bisect import bisect_right

LEVEL_THRESHOLDS = (0, 200, 600, 1_500, 3_000)
MAXIMUM_LEVEL = len(LEVEL_THRESHOLDS)


def compute_level(lifetime_points: int) -> int:
    return bisect_right(LEVEL_THRESHOLDS, lifetime_points)


def get_level_threshold(level: int) -> int | None:
    """Return the lifetime points at which level starts, or None above MAXIMUM_LEVEL."""
    return LEVEL_THRESHOLDS[level - 1] if level <= MAXIMUM_LEVEL else None
