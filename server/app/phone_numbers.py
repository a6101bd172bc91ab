"""Brazilian mobile numbers."""

import re

AREA_CODE_PATTERN = r"1[1-9]|2[12478]|3[1-578]|4[1-9]|5[1345]|6[1-9]|7[134579]|8[1-9]|9[1-9]"
# 55 is also an area code, so only the length tells whether the country code is present.
_MOBILE_NUMBER = re.compile(rf"(?:\+?55|0)?((?:{AREA_CODE_PATTERN})9[0-9]{{8}})")


def normalize_mobile_number(text: str) -> str:
    """Return text in E.164 format, or raise ValueError."""
    match = _MOBILE_NUMBER.fullmatch(re.sub(r"[\s().-]", "", text))
    if match is None:
        raise ValueError("must be a Brazilian mobile number with its area code")
    return f"+55{match[1]}"
