"""What an ingredient list says about amino acids that the protein value does not include."""

import re

from aminote.health_records.enums import AminoAcid

# The warning to "phenylketonurics" is required with aspartame, and is sometimes misspelled.
ASPARTAME_PATTERN = re.compile(
    r"asp[ae]rt[ae]m|nutrasweet|aminosweet|\be ?9(?:51|62)\b|etonuri"
    r"|(?:contains|source of) phenylalanine"
)
AMINO_ACID_PATTERNS = {
    AminoAcid.ILE: re.compile(r"isoleucine|bcaa"),
    AminoAcid.LEU: re.compile(r"(?<!iso)leucine|bcaa"),
    AminoAcid.LYS: re.compile(r"(?<!poly)lysine"),
    AminoAcid.MET: re.compile(r"(?<!seleno)methionine"),
    AminoAcid.PHE: re.compile(r"phenylalanine"),
    AminoAcid.THR: re.compile(r"threonine"),
    AminoAcid.TRP: re.compile(r"tryptophan"),
    AminoAcid.TYR: re.compile(r"tyrosine"),
    AminoAcid.VAL: re.compile(r"\bvaline|bcaa"),
}
# Every match of the patterns above has one of these. Substring search is many times faster.
MARKERS = ("rtam", "rtem", "trasweet", "nosweet", "951", "962", "onuri", "trypt", "bcaa")
AMINO_ACID_ENDINGS = ("leucine", "lysine", "rosine", "onine", "alanine", "valine")


def scan_ingredients(ingredients: str) -> tuple[bool | None, list[AminoAcid]]:
    """Return whether there is aspartame, or None without ingredients, and the free amino acids."""
    text = ingredients.strip().lower()
    if not text:
        return None, []
    markers = MARKERS + AMINO_ACID_ENDINGS if "ine" in text else MARKERS
    if not any(map(text.__contains__, markers)):
        return False, []
    return bool(ASPARTAME_PATTERN.search(text)), [
        amino_acid for amino_acid, pattern in AMINO_ACID_PATTERNS.items() if pattern.search(text)
    ]
