import re

CATEGORY_LENGTH = 3
CODE_PATTERN = re.compile(r"[A-Z][0-9A-Z]{2,6}")
# Stricter than CODE_PATTERN, so that words such as "PKU" are not read as codes.
CODE_PREFIX_PATTERN = re.compile(r"(?:[A-Z]|QA)[0-9][0-9A-Z]{0,5}")


def normalize_code(text: str) -> str:
    """Return the form that CDC's files and the database use: "e70.0" becomes "E700"."""
    return re.sub(r"[\s.,]", "", text).upper()


def format_code(code: str) -> str:
    """Return the form that people read: "E700" becomes "E70.0"."""
    category, subcategory = code[:CATEGORY_LENGTH], code[CATEGORY_LENGTH:]
    return f"{category}.{subcategory}" if subcategory else category


def list_code_ancestry(code: str) -> list[str]:
    """Return `code` and each broader code down to its category, most specific first."""
    return [code[:length] for length in range(len(code), CATEGORY_LENGTH - 1, -1)]
