"""CSV in the dialect of a pt-BR spreadsheet: UTF-8 with a BOM, semicolons and decimal commas."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

Cell = str | int | Decimal | date | None

FORMULA_PREFIXES = ("=", "+", "-", "@")


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(header)
    writer.writerows([_format_cell(cell) for cell in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _format_cell(cell: Cell) -> str:
    if cell is None:
        return ""
    if isinstance(cell, date):
        return cell.strftime("%d/%m/%Y")
    if isinstance(cell, str):
        # A leading apostrophe stops a spreadsheet from evaluating the text as a formula.
        return f"'{cell}" if cell.lstrip().startswith(FORMULA_PREFIXES) else cell
    return str(cell).replace(".", ",")
