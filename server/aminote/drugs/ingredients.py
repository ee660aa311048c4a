"""The table with which the app, offline too, tells that two names are one drug."""

import re
from collections import defaultdict

from aminote.drugs.loading import read_starter_drugs

SECOND_NAME_PATTERN = re.compile(r" \((.*)\)")


def build_ingredient_table() -> dict[str, str]:
    """Map each name in the starter list to its ingredient, leaving out one that has several."""
    ingredients_by_name: defaultdict[str, set[str]] = defaultdict(set)
    for entry in read_starter_drugs():
        short_name = SECOND_NAME_PATTERN.sub("", entry.name)
        second_names = SECOND_NAME_PATTERN.findall(entry.name)
        for name in (short_name, *second_names, *entry.synonyms):
            ingredients_by_name[name.lower()].add((entry.generic_name or short_name).lower())
    return {
        name: min(ingredients)
        for name, ingredients in sorted(ingredients_by_name.items())
        if len(ingredients) == 1
    }
