"""Validates and assigns display names, which are unique ignoring case."""

import re
import secrets
import unicodedata

from sqlalchemy import select

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.errors import ConflictError
from changeover.core.text import normalize_text
from changeover.members.models import Member, build_display_name_key

GENERATED_NAME_PREFIXES = ("Ace", "Baseliner", "Deuce", "DropShot", "Rally", "Topspin", "Volley")
GENERATED_NAME_NUMBERS = range(100_000, 1_000_000)
# Unicode's letters, combining marks and numbers.
ALLOWED_CATEGORY_PREFIXES = ("L", "M", "N")
ALLOWED_PUNCTUATION = " _.-'’"
# The letters and marks among Unicode's default ignorable code points, which have no glyph.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\u034f\u115f\u1160\u17b4\u17b5\u180b-\u180f\u3164\ufe00-\ufe0f\uffa0\U000e0100-\U000e01ef]"
)
RESERVED_NAMES = {"admin", "changeover", "deleteduser", "moderator", "removed", "support"}


def validate_display_name(display_name: str) -> str:
    """Return `display_name`, or raise a `ValueError` with a message for the user."""
    if not all(map(is_allowed_character, display_name)) or "  " in display_name:
        raise ValueError("Use letters, numbers, single spaces, dots, dashes or underscores.")
    ascii_name = normalize_text(display_name).replace(" ", "")
    if not ascii_name:
        raise ValueError("Include at least one letter or number.")
    if ascii_name in RESERVED_NAMES:
        raise ValueError("That name is reserved. Try another one.")
    return display_name


def is_allowed_character(character: str) -> bool:
    if INVISIBLE_CHARACTER_PATTERN.match(character):
        return False
    category = unicodedata.category(character)
    return category.startswith(ALLOWED_CATEGORY_PREFIXES) or character in ALLOWED_PUNCTUATION


def assign_generated_name(member: Member) -> None:
    """Name a new member, or reset a name. The app then asks the member to choose one."""
    display_name = generate_display_name()
    while not reserve_display_name(member, display_name):
        display_name = generate_display_name()
    member.display_name = display_name
    member.has_generated_name = True


def rename_member(member: Member, display_name: str) -> None:
    if not reserve_display_name(member, display_name):
        raise ConflictError("That name is taken. Try another one.", field="displayName")
    member.display_name = display_name
    member.has_generated_name = False


def generate_display_name() -> str:
    return f"{secrets.choice(GENERATED_NAME_PREFIXES)}{secrets.choice(GENERATED_NAME_NUMBERS)}"


def reserve_display_name(member: Member, display_name: str) -> bool:
    """Lock `display_name` for this transaction and return whether `member` may take it."""
    key = build_display_name_key(display_name)
    acquire_transaction_lock(f"display_name:{key}")
    owner_id = db.session.scalar(select(Member.id).where(Member.display_name_key == key))
    return owner_id in (None, member.id)
