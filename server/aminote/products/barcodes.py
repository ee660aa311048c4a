import re

SCIENTIFIC_NOTATION = re.compile(r"\d[.,]?\d*e\+?\d+", re.IGNORECASE)
# As printed under the bars, or as a spreadsheet formats a number.
SEPARATOR_PATTERN = re.compile(r"[.,]0{1,2}$|[\s.,'-]")
BARCODE_LENGTHS = range(5, 15)


def normalize_barcode(text: str) -> str | None:
    """Return the digits without leading zeros, so that UPC, EAN and GTIN-14 forms are equal."""
    digits = text if text.isdigit() else SEPARATOR_PATTERN.sub("", text)
    is_barcode = len(digits) in BARCODE_LENGTHS and digits.isascii() and digits.isdigit()
    return (digits.lstrip("0") or None) if is_barcode else None


def parse_barcode_cell(text: str) -> str | None:
    barcode = normalize_barcode(text)
    if barcode is None and SCIENTIFIC_NOTATION.fullmatch(text.strip()):
        raise ValueError(f"barcode {text!r} has lost its digits; format the column as text")
    return barcode
