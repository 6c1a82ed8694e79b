"""The columns of a member file and the rules of one row."""

import re
from datetime import date

from kaizhang.core.schemas import MAX_AMOUNT_CENTS
from kaizhang.core.text import get_pinyin_initials, mask_phone
from kaizhang.imports import cells
from kaizhang.imports.cells import RowErrorCode
from kaizhang.imports.parsing import RecordFormat, UniqueKey
from kaizhang.imports.rows import RowReader
from kaizhang.marketing.schemas import MAX_POINTS
from kaizhang.members.bulk_creation import ImportedMember
from kaizhang.members.models import MAX_CARD_NUMBER_LENGTH, MAX_LICENCE_PLATE_LENGTH
from kaizhang.members.schemas import normalize_identifier

CARD_NUMBER_PATTERN = re.compile(r"[A-Z]*[0-9][A-Z0-9]*")
BALANCE_FIELDS = ("balance", "principal", "bonus")

ALIASES = {
    "name": ["姓名", "会员姓名", "会员名称", "客户姓名", "客户名称", "顾客姓名", "昵称", "membername", "name"],
    "phone": ["手机号", "手机号码", "手机", "会员手机号", "电话", "联系电话", "电话号码", "phone", "mobile"],
    "cardNumber": ["卡号", "会员卡号", "会员号", "会员编号", "cardnumber"],
    "balance": ["余额", "储值余额", "总余额", "账户余额", "卡余额", "卡内余额", "会员余额", "当前余额", "balance"],
    "principal": ["本金余额", "本金", "实充余额", "充值余额", "principal"],
    "bonus": ["赠送余额", "其中赠送", "赠金余额", "赠金", "bonus", "ofwhichbonus"],
    "points": ["积分", "当前积分", "可用积分", "剩余积分", "积分余额", "points"],
    "debt": ["欠款", "欠款金额", "挂账金额", "debt"],
    "birthday": ["生日", "生日日期", "出生日期", "会员生日", "birthday"],
    "licencePlate": ["车牌号", "车牌", "车牌号码", "licenceplate", "licenseplate"],
}


def _read_member(reader: RowReader, today: date) -> ImportedMember:
    phone = reader.read_optional("phone", cells.parse_phone)
    card_number = reader.read_optional("cardNumber", _parse_card_number) or None
    default_name = _get_default_name(phone, card_number)
    read_name = reader.read_optional if default_name else reader.read_required
    name = read_name("name", cells.parse_text) or default_name or ""
    balance_cents, bonus_cents = _read_balance(reader)
    return ImportedMember(
        name=name,
        pinyin_initials=get_pinyin_initials(name),
        phone=phone,
        birthday=reader.read_optional("birthday", lambda text: cells.parse_birthday(text, today)),
        card_number=card_number,
        licence_plate=reader.read_optional("licencePlate", _parse_licence_plate) or None,
        balance_cents=balance_cents,
        bonus_cents=bonus_cents,
        points=reader.read_optional("points", _parse_points) or 0,
        debt_cents=reader.read_optional("debt", cells.parse_cents) or 0,
    )


def _get_default_name(phone: str | None, card_number: str | None) -> str | None:
    """Many systems let a member join without a name. Other text in the card column is a footer, not a member."""
    if phone:
        return mask_phone(phone)
    return card_number if card_number and CARD_NUMBER_PATTERN.fullmatch(card_number) else None


def _read_balance(reader: RowReader) -> tuple[int, int]:
    """Return the balance and its bonus part from any of the three columns: balance = principal + bonus."""
    error_count = len(reader.errors)
    balance, principal, bonus = (reader.read_optional(field, cells.parse_cents) for field in BALANCE_FIELDS)
    if balance is None:
        balance = (principal or 0) + (bonus or 0)
    if bonus is None:
        bonus = 0 if principal is None else balance - principal
    is_consistent = 0 <= bonus <= balance and principal in (None, balance - bonus)
    if not is_consistent and len(reader.errors) == error_count:
        reader.add_error("balance", RowErrorCode.BALANCE_MISMATCH)
    if balance > MAX_AMOUNT_CENTS:
        reader.add_error("principal", RowErrorCode.OUT_OF_RANGE)
    return balance, bonus


def _parse_points(text: str) -> int:
    return cells.parse_integer(text, range(-MAX_POINTS, MAX_POINTS + 1))


def _parse_card_number(text: str) -> str:
    return normalize_identifier(cells.parse_identifier(text, MAX_CARD_NUMBER_LENGTH))


def _parse_licence_plate(text: str) -> str:
    return cells.parse_text(normalize_identifier(text), MAX_LICENCE_PLATE_LENGTH)


def _get_unique_keys(member: ImportedMember) -> list[UniqueKey]:
    keys = []
    if member.phone:
        keys.append(UniqueKey("phone", member.phone, RowErrorCode.DUPLICATE_PHONE))
    if member.card_number:
        keys.append(UniqueKey("cardNumber", member.card_number, RowErrorCode.DUPLICATE_CARD_NUMBER))
    return keys or [UniqueKey("name", member.name.casefold(), RowErrorCode.DUPLICATE_ROW)]


MEMBER_FORMAT = RecordFormat("members", ALIASES, ["name"], _read_member, _get_unique_keys)
