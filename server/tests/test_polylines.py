import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.polylines import Point, decode_polyline, encode_polyline, simplify_line

points = st.builds(
    Point,
    st.integers(-90_000_000, 90_000_000).map(lambda value: value / 10**6),
    st.integers(-180_000_000, 180_000_000).map(lambda value: value / 10**6),
)


def test_encoding_matches_the_example_of_the_format():
    line = [Point(38.5, -120.2), Point(40.7, -120.95), Point(43.252, -126.453)]
    assert encode_polyline(line, 5) == "_p~iF~ps|U_ulLnnqC_mqNvxq`@"


@given(st.lists(points))
def test_decoding_reverses_encoding(line):
    assert decode_polyline(encode_polyline(line, 6), 6) == line


@pytest.mark.parametrize("polyline", ["_p~iF", "_p~iF~ps|", "a b", "~" * 400 + "??", "~~~~~~@?"])
def test_malformed_polyline_is_refused(polyline):
    with pytest.raises(ValueError, match=r"polyline|shorter"):
        decode_polyline(polyline, 5)


def test_simplification_drops_collinear_points():
    line = [Point(0, 0), Point(0, 1), Point(0, 2), Point(1, 2)]
    assert simplify_line(line, 10) == [Point(0, 0), Point(0, 2), Point(1, 2)]


def test_simplification_keeps_both_ends_within_the_limit():
    line = [Point(math.sin(index / 9), index / 100) for index in range(3000)]
    simplified = simplify_line(line, 50)
    assert (len(simplified), simplified[0], simplified[-1]) == (50, line[0], line[-1])
