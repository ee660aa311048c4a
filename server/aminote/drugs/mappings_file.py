"""Parses DailyMed's rxnorm_mappings file, which has a row per label, product and name."""

import re
import textwrap
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import NamedTuple, TextIO
from uuid import UUID

from aminote.drugs.schemas import DrugEntry
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import read_lines
from aminote.limits import MAX_NAME_LENGTH

HEADER = "SETID|SPL_VERSION|RXCUI|RXSTRING|RXTTY"
ROW_PATTERN = re.compile(
    r"(?P<set_id>[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12})"
    r"\|(?P<version>[0-9]{1,18})\|(?P<rxcui>[0-9]{1,18})\|(?P<name>\S.*)\|(?P<term_type>[A-Z]+)"
)
# RxNorm's prescribing name is the most readable, then a synonym.
DISPLAY_TERM_TYPES = ("PSN", "SY")
BRAND_SUFFIX_PATTERN = re.compile(r"\s*\[[^\]]*\]$")


class Label(NamedTuple):
    version: int
    set_id: str


@dataclass
class Product:
    label: Label
    names_by_term_type: dict[str, set[str]] = field(default_factory=dict)


def read_drugs(text: TextIO) -> Iterator[DrugEntry]:
    """Yield one entry per RxNorm product."""
    lines = read_lines(text)
    line_number, header = next(lines, (1, ""))
    if header.upper() != HEADER:
        raise ImportFileError(f"expected the header {HEADER}, found {header!r:.80}", line_number)

    products_by_rxcui: dict[str, Product] = {}
    for line_number, line in lines:
        row = ROW_PATTERN.fullmatch(line)
        if not row:
            raise ImportFileError(f"expected the values {HEADER}, found {line!r:.120}", line_number)
        label = Label(int(row["version"]), row["set_id"].lower())
        product = products_by_rxcui.setdefault(row["rxcui"], Product(label))
        # A generic has a label per packager. The most revised one is the best maintained.
        product.label = max(product.label, label)
        product.names_by_term_type.setdefault(row["term_type"], set()).add(row["name"].strip())

    if not products_by_rxcui:
        raise ImportFileError("the file has no rows")
    yield from map(convert_product, products_by_rxcui.values())


def convert_product(product: Product) -> DrugEntry:
    names_by_term_type = product.names_by_term_type
    all_names: set[str] = set().union(*names_by_term_type.values())
    display_names = next(
        (names_by_term_type[key] for key in DISPLAY_TERM_TYPES if key in names_by_term_type),
        all_names,
    )
    # A brand's prescribing name omits the ingredient, which only its SBD row has.
    branded_name = min(names_by_term_type.get("SBD", ()), default=None)
    return DrugEntry(
        name=shorten_name(min(sorted(display_names), key=len)),
        generic_name=branded_name and shorten_name(BRAND_SUFFIX_PATTERN.sub("", branded_name)),
        label_set_id=UUID(product.label.set_id),
        keywords=sorted(all_names),
    )


def shorten_name(name: str) -> str:
    if len(name) <= MAX_NAME_LENGTH:
        return name
    return textwrap.shorten(name, MAX_NAME_LENGTH, placeholder="…")
