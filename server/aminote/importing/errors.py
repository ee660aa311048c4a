from pydantic import ValidationError


class ImportFileError(Exception):
    """The content of an import file is invalid. The caller rolls the transaction back."""

    def __init__(self, reason: str, line_number: int | None = None) -> None:
        super().__init__(reason if line_number is None else f"line {line_number}: {reason}")
        self.line_number = line_number


def describe_validation_error(error: ValidationError) -> str:
    """Name the first invalid field, its value and the rule that it breaks."""
    detail = error.errors()[0]
    field_path = ".".join(str(part) for part in detail["loc"]) or "value"
    if detail["type"] == "missing":
        return f"{field_path} is missing"
    return f"{field_path} {detail['input']!r:.80} is invalid: {detail['msg']}"
