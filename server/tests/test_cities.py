import pytest

from tests.support import list_items


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("sao paulo", ("São Paulo", "SP")),
        ("  SÃO   PAULO - sp", ("São Paulo", "SP")),
        ("belem", ("Belém", "PA")),
        ("bom jesus, rs", ("Bom Jesus", "RS")),
        ("santa barbara d'oeste", ("Santa Bárbara d'Oeste", "SP")),
        ("alegre porto", ("Porto Alegre", "RS")),
    ],
)
async def test_search_lists_the_intended_city_first(client, query, expected):
    city = (await list_items(client, "/cities", query=query))[0]
    assert (city["name"], city["state"]) == expected


async def test_empty_search_lists_the_capitals(client):
    assert len(await list_items(client, "/cities")) == 27


async def test_search_without_a_match_is_empty(client):
    assert await list_items(client, "/cities", query="zzz%") == []
