"""Administration commands: python -m app.cli --help."""

import json
from pathlib import Path

import typer

from app.main import create_routed_app

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Administer a Guidão server."""


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI description of the API to OUTPUT_PATH."""
    description = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(description + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
