"""Administration commands: python -m app.cli --help."""

import asyncio
import json
from pathlib import Path

import typer

from app.database import Database
from app.errors import NotFoundError
from app.main import create_routed_app
from app.services.operators import grant_operator_role
from app.settings import DatabaseSettings

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Administer a Guidão server."""


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI description of the API to OUTPUT_PATH."""
    description = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(description + "\n", encoding="utf-8")


@cli.command()
def create_operator(email: str) -> None:
    """Grant the operator role to the existing account with EMAIL. Reads DATABASE_URL."""
    try:
        asyncio.run(_commit_operator_role(email))
    except NotFoundError as error:
        typer.echo(error.message, err=True)
        raise typer.Exit(1) from error
    typer.echo(f"{email} is an operator.")


async def _commit_operator_role(email: str) -> None:
    database = Database(DatabaseSettings())
    try:
        async with database.open_transaction() as session:
            await grant_operator_role(session, email)
    finally:
        await database.close()


if __name__ == "__main__":
    cli()
