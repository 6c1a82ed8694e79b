import pytest

from kaizhang.core.text import get_pinyin_initials, normalize_phone


@pytest.mark.parametrize("typed", ["13800138000", "+86 138-0013-8000", "１３８　００１３　８０００", "8613800138000"])
def test_typed_phone_is_normalized(typed):
    assert normalize_phone(typed) == "13800138000"


@pytest.mark.parametrize("typed", ["", "1380013800", "138****8000", "12800138000"])
def test_invalid_phone_is_refused(typed):
    with pytest.raises(ValueError, match="11-digit"):
        normalize_phone(typed)


@pytest.mark.parametrize(("name", "expected"), [("红富士苹果", "hfspg"), ("可乐 330ML", "kl330ml"), ("🍎", "")])
def test_pinyin_initials(name, expected):
    assert get_pinyin_initials(name) == expected
