"""Load the municipalities"""

import csv
from pathlib import Path

import sqlalchemy as sa
from alembic import op

from app.text import build_search_key

revision = "0002"
down_revision = "0001"

CSV_PATH = Path(__file__).parent.parent / "data" / "municipalities.csv"


def upgrade() -> None:
    with CSV_PATH.open(encoding="utf-8", newline="") as file:
        rows = [
            {
                **row,
                "code": int(row["code"]),
                "lat": float(row["lat"]),
                "lng": float(row["lng"]),
                "is_capital": row["is_capital"] == "1",
                "search_key": build_search_key(f"{row['name']} {row['state']}"),
            }
            for row in csv.DictReader(file)
        ]
    op.bulk_insert(sa.table("cities", *map(sa.column, rows[0])), rows)


def downgrade() -> None:
    op.execute("DELETE FROM cities")
