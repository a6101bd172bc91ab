"""The CNPJ, Brazil's company number: 12 letters or digits, then 2 check digits."""

import re

CHECK_WEIGHTS = (6, 5, 4, 3, 2, 9, 8, 7, 6, 5, 4, 3, 2)


def append_check_digits(base: str) -> str:
    """Return the CNPJ whose first 12 characters are base."""
    cnpj = base
    for _ in range(2):
        values = [ord(character) - ord("0") for character in cnpj]
        weights = CHECK_WEIGHTS[-len(values) :]
        remainder = sum(value * weight for value, weight in zip(values, weights, strict=True)) % 11
        cnpj += str(0 if remainder < 2 else 11 - remainder)
    return cnpj


def normalize_cnpj(text: str) -> str:
    """Return text in upper case without mask characters, or raise ValueError."""
    cnpj = re.sub(r"[\s./-]", "", text).upper()
    is_well_formed = re.fullmatch(r"[0-9A-Z]{12}[0-9]{2}", cnpj) and len(set(cnpj)) > 1
    if not is_well_formed or append_check_digits(cnpj[:12]) != cnpj:
        raise ValueError("must be a CNPJ with valid check digits")
    return cnpj
