"""Parses the numbers, dates and flags of a spreadsheet. Each failure is a `ValueError`."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime
from functools import lru_cache

DECIMAL_PATTERN = re.compile(r"(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][-+]?\d{1,2})?")
GROUPED_PATTERN = re.compile(r"[1-9]\d{0,2}(?P<group>[,.' ])\d{3}(?:(?!(?P=group))[.,]\d+)?")
NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d{2})")
TIME_SUFFIX_PATTERN = re.compile(r"[T ]\d{1,2}:\d{2}.*")
DATE_FORMATS = ("%Y %m %d", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%d %b %y")
MONTH_COUNT = 12
FLAGS = dict.fromkeys(("yes", "y", "true", "1", "x"), True) | dict.fromkeys(
    ("no", "n", "false", "0"), False
)


def parse_decimal(text: str, field: str, delimiter: str) -> float:
    """Accepts a decimal point or comma. A spreadsheet that saves semicolons groups with points."""
    digits = " ".join(text.split())
    if grouped := GROUPED_PATTERN.fullmatch(digits):
        separator, has_decimals = grouped["group"], grouped.end("group") + 3 < len(digits)
        if has_decimals or separator in "' ":
            digits = digits.replace(separator, "")
        elif separator == "," or delimiter == ";":
            raise ValueError(
                f"{field} {text!r} is ambiguous; write {digits.replace(separator, '')} or {digits}0"
            )
    if not DECIMAL_PATTERN.fullmatch(digits):
        raise ValueError(f"{field} {text!r:.80} is not a number of 0 or more")
    return float(digits.replace(",", "."))


def infer_day_first(texts: Iterable[str]) -> bool | None:
    """Return the order that a column's numeric dates prove, or None if they prove none or both."""
    dates = [match for text in texts if (match := NUMERIC_DATE_PATTERN.match(text))]
    is_day_first = any(int(match[1]) > MONTH_COUNT for match in dates)
    is_month_first = any(int(match[3]) > MONTH_COUNT for match in dates)
    return None if is_day_first == is_month_first else is_day_first


@lru_cache(maxsize=1024)
def parse_date(text: str, field: str, is_day_first: bool | None = None) -> date:
    """Without `is_day_first`, a date such as 3/4/25 is refused as ambiguous."""
    date_text = TIME_SUFFIX_PATTERN.sub("", text.strip())
    spaced_text = " ".join(re.split(r"[-/.,\s]+", date_text))
    date_formats: tuple[str, ...] = DATE_FORMATS
    if numeric_date := NUMERIC_DATE_PATTERN.fullmatch(date_text):
        year_format = "%Y" if len(numeric_date[4]) == len("yyyy") else "%y"
        date_formats = (f"%d %m {year_format}", f"%m %d {year_format}")
        if is_day_first is not None:
            date_formats = date_formats[:1] if is_day_first else date_formats[1:]
    dates = set()
    for date_format in date_formats:
        with suppress(ValueError):
            dates.add(datetime.strptime(f"{spaced_text} Z", f"{date_format} %z").date())
    if len(dates) != 1:
        problem = "is ambiguous" if dates else "is not a date"
        raise ValueError(f"{field} {text!r:.80} {problem}; write it as YYYY-MM-DD")
    return dates.pop()


def parse_flag(text: str, field: str) -> bool:
    if text.lower() not in FLAGS:
        raise ValueError(f"{field} {text!r:.80} is invalid; write yes or no")
    return FLAGS[text.lower()]
