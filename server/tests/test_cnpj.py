import pytest

from app.cnpj import normalize_cnpj


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("11.222.333/0001-81", "11222333000181"),
        (" 11222333000181 ", "11222333000181"),
        ("12.abc.345/01de-35", "12ABC34501DE35"),
    ],
)
def test_a_valid_cnpj_is_normalized(text, expected):
    assert normalize_cnpj(text) == expected


@pytest.mark.parametrize(
    "text", ["11222333000182", "00000000000000", "1122233300018", "12ABC34501DE3A", ""]
)
def test_an_invalid_cnpj_is_refused(text):
    with pytest.raises(ValueError, match="CNPJ"):
        normalize_cnpj(text)
