"""A fake Valhalla: invented curves between the two locations, which follow no real road."""

import json
import math
import random
from dataclasses import dataclass
from typing import Any

import httpx

from app.gateways.routing import SHAPE_PRECISION
from app.polylines import Point, encode_polyline

KM_PER_DEGREE = 111.2
MAX_DISTANCES_KM = {"motorcycle": 500, "auto": 5000}
URBAN_DISTANCE_KM = 40
SEGMENT_COUNT = 120
# The mainland's bounding box, and the longitude east of which only islands lie.
MIN_LAT, MAX_LAT, MIN_LNG, MAX_LNG = -34, 6, -74, -32
ISLANDS_MIN_LNG = -34


@dataclass(frozen=True)
class FakeRoad:
    # The sideways offset at the midpoint, as a fraction of the straight distance.
    bend: float
    length_factor: float
    speed_kmh: float
    has_toll: bool
    is_highway: bool


ROADS = [
    FakeRoad(bend=0.04, length_factor=1.29, speed_kmh=78, has_toll=True, is_highway=True),
    FakeRoad(bend=0.24, length_factor=1.24, speed_kmh=64, has_toll=True, is_highway=False),
    FakeRoad(bend=-0.22, length_factor=1.46, speed_kmh=56, has_toll=False, is_highway=False),
]


def handle_request(request: httpx.Request) -> httpx.Response:
    body = json.loads(request.content)
    origin, destination = (Point(item["lat"], item["lon"]) for item in body["locations"])
    if not all(is_in_brazil(point) for point in (origin, destination)):
        return build_error(171, "No suitable edges near location")
    distance_km = measure_distance_km(origin, destination)
    if distance_km > MAX_DISTANCES_KM[body["costing"]]:
        return build_error(154, "Path distance exceeds the max distance limit")
    if (origin.lng > ISLANDS_MIN_LNG) != (destination.lng > ISLANDS_MIN_LNG):
        return build_error(442, "No path could be found for input")

    options = body["costing_options"][body["costing"]]
    roads = [
        road
        for road in ROADS
        if (options["use_tolls"] or not road.has_toll)
        and (options["use_highways"] or not road.is_highway)
    ]
    first, *alternates = [{"trip": build_trip(origin, destination, road)} for road in roads]
    return httpx.Response(200, json=first | ({"alternates": alternates} if alternates else {}))


def build_error(error_code: int, message: str) -> httpx.Response:
    body = {"error_code": error_code, "error": message, "status_code": 400, "status": "Bad Request"}
    return httpx.Response(400, json=body)


def is_in_brazil(point: Point) -> bool:
    return MIN_LAT <= point.lat <= MAX_LAT and MIN_LNG <= point.lng <= MAX_LNG


def measure_distance_km(origin: Point, destination: Point) -> float:
    lng_scale = math.cos(math.radians((origin.lat + destination.lat) / 2))
    lat_offset, lng_offset = destination.lat - origin.lat, destination.lng - origin.lng
    return KM_PER_DEGREE * math.hypot(lat_offset, lng_offset * lng_scale)


def build_trip(origin: Point, destination: Point, road: FakeRoad) -> dict[str, Any]:
    length_km = measure_distance_km(origin, destination) * road.length_factor
    is_urban = length_km < URBAN_DISTANCE_KM
    speed_kmh = road.speed_kmh / 2 if is_urban else road.speed_kmh
    summary = {
        "length": round(length_km, 3),
        "time": round(length_km / speed_kmh * 3600, 3),
        "has_toll": road.has_toll and not is_urban,
        "has_highway": road.is_highway,
        "has_ferry": False,
    }
    shape = encode_polyline(build_curve(origin, destination, road.bend), SHAPE_PRECISION)
    return {"summary": summary, "legs": [{"shape": shape}]}


def build_curve(origin: Point, destination: Point, bend: float) -> list[Point]:
    generator = random.Random(f"{origin} {destination} {bend}")
    phases = {frequency: generator.uniform(0, math.tau) for frequency in (9, 23, 47)}
    height, width = destination.lat - origin.lat, destination.lng - origin.lng
    points = []
    for index in range(SEGMENT_COUNT + 1):
        progress = index / SEGMENT_COUNT
        noise = sum(
            0.3 / frequency * math.sin(frequency * progress + phase)
            for frequency, phase in phases.items()
        )
        offset = (bend + noise) * math.sin(math.pi * progress)
        lat = origin.lat + height * progress + width * offset
        lng = origin.lng + width * progress - height * offset
        points.append(Point(lat, lng))
    return points
