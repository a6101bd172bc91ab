"""A fake chat completions endpoint. It ranks a fixed list of parts by the facts in the prompt."""

import csv
import json
from pathlib import Path
from typing import Any

import httpx

SUGGESTION_COUNT = 4

with (Path(__file__).parent / "upgrade_parts.csv").open(encoding="utf-8") as file:
    PARTS = list(csv.DictReader(file))


def handle_request(request: httpx.Request) -> httpx.Response:
    facts = json.loads(json.loads(request.content)["messages"][-1]["content"])
    content = json.dumps({"suggestions": build_suggestions(facts)})
    message = {"role": "assistant", "content": content, "refusal": None}
    return httpx.Response(200, json={"choices": [{"finish_reason": "stop", "message": message}]})


def build_suggestions(facts: dict[str, Any]) -> list[dict[str, str]]:
    budget = facts["budgetBRL"]
    affordable_parts = [
        part
        for part in PARTS
        if int(part["min_price"]) >= budget["min"]
        and (budget["max"] is None or int(part["max_price"]) <= budget["max"])
    ]
    affordable_parts.sort(
        key=lambda part: (
            facts["maintenance"].get(part["maintenance_type"]) != "overdue",
            facts["ridingStyle"] not in part["riding_styles"].split(),
        )
    )
    language, model = facts["replyLanguage"], facts["bike"]["model"]
    return [
        {
            "title": part[f"title_{language}"],
            "reason": part[f"reason_{language}"].format(model=model),
            "priceBandBRL": f"{format_price(part['min_price'])} \N{EN DASH} "
            + format_price(part["max_price"]),
            "searchQuery": f"{part['title_pt-BR']} {model}".lower(),
        }
        for part in affordable_parts[:SUGGESTION_COUNT]
    ]


def format_price(price: str) -> str:
    return f"R$ {int(price):_}".replace("_", ".")
