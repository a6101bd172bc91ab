"""Encoded polylines (Google's algorithm) and their simplification."""

import heapq
import math
from collections.abc import Iterator, Sequence
from itertools import accumulate
from typing import NamedTuple

CHARACTER_OFFSET = 63
CHUNK_BITS = 5
CHUNK_MASK = 0b011111
CONTINUATION_BIT = 0b100000
MAX_VALUE_BITS = 35
# About 2 m.
TOLERANCE_DEGREES = 0.00002


class Point(NamedTuple):
    lat: float
    lng: float


def encode_polyline(points: Sequence[Point], precision: int) -> str:
    chunks = []
    previous_lat = previous_lng = 0
    for point in points:
        lat, lng = round(point.lat * 10**precision), round(point.lng * 10**precision)
        chunks += [*_split_value(lat - previous_lat), *_split_value(lng - previous_lng)]
        previous_lat, previous_lng = lat, lng
    return "".join(chr(chunk + CHARACTER_OFFSET) for chunk in chunks)


def decode_polyline(polyline: str, precision: int) -> list[Point]:
    """Return the points of polyline, or raise ValueError if it is malformed."""
    deltas = list(_read_values(polyline))
    lats, lngs = accumulate(deltas[0::2]), accumulate(deltas[1::2])
    scale = 10**precision
    points = [Point(lat / scale, lng / scale) for lat, lng in zip(lats, lngs, strict=True)]
    if any(abs(point.lat) > 90 or abs(point.lng) > 180 for point in points):
        raise ValueError("polyline has a coordinate out of range")
    return points


def simplify_line(points: Sequence[Point], max_point_count: int) -> list[Point]:
    """Keep both ends and the points that most affect the shape (Douglas-Peucker, best first)."""
    kept_indexes = {0, len(points) - 1}
    # A min-heap of (negated deviation, farthest index, start index, end index).
    spans: list[tuple[float, int, int, int]] = []

    def add_span(start: int, end: int) -> None:
        deviations = (
            (_measure_deviation(points[index], points[start], points[end]), index)
            for index in range(start + 1, end)
        )
        deviation, farthest = max(deviations, default=(0, start))
        if deviation > TOLERANCE_DEGREES:
            heapq.heappush(spans, (-deviation, farthest, start, end))

    add_span(0, len(points) - 1)
    while spans and len(kept_indexes) < max_point_count:
        _, farthest, start, end = heapq.heappop(spans)
        kept_indexes.add(farthest)
        add_span(start, farthest)
        add_span(farthest, end)
    return [points[index] for index in sorted(kept_indexes)]


def _measure_deviation(point: Point, start: Point, end: Point) -> float:
    """Return the planar distance in degrees from point to the segment between start and end."""
    height, width = end.lat - start.lat, end.lng - start.lng
    lat, lng = point.lat - start.lat, point.lng - start.lng
    squared_length = height**2 + width**2
    projection = (lat * height + lng * width) / squared_length if squared_length else 0
    fraction = min(1, max(0, projection))
    return math.hypot(lat - fraction * height, lng - fraction * width)


def _split_value(value: int) -> Iterator[int]:
    remainder = ~(value << 1) if value < 0 else value << 1
    while remainder > CHUNK_MASK:
        yield (remainder & CHUNK_MASK) | CONTINUATION_BIT
        remainder >>= CHUNK_BITS
    yield remainder


def _read_values(polyline: str) -> Iterator[int]:
    value = shift = 0
    for character in polyline:
        chunk = ord(character) - CHARACTER_OFFSET
        if not 0 <= chunk <= CONTINUATION_BIT | CHUNK_MASK or shift >= MAX_VALUE_BITS:
            raise ValueError(f"polyline has an unexpected character={character!r}")
        value |= (chunk & CHUNK_MASK) << shift
        shift += CHUNK_BITS
        if not chunk & CONTINUATION_BIT:
            yield ~(value >> 1) if value & 1 else value >> 1
            value = shift = 0
    if shift:
        raise ValueError("polyline ends inside a value")
