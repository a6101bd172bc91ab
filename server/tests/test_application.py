import json

import httpx
import pytest
from pydantic import ValidationError

from app.errors import list_error_codes
from app.gateways import create_gateways
from app.jobs import run_scheduler
from app.main import create_app
from app.settings import Settings
from tests.support import PASSWORD, build_registration, get_error


async def test_migrated_database_is_ready(client):
    assert (await client.get("/ready")).status_code == 200


async def test_unreachable_database_is_reported_as_unavailable(settings, tmp_path):
    database_url = f"postgresql:///absent?host={tmp_path}"
    offline_settings = Settings(**settings.model_dump() | {"database_url": database_url})
    app = create_app(offline_settings, create_gateways(offline_settings))
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api")
    assert get_error(await client.get("/ready")) == (503, "service_unavailable")


def test_weak_jwt_secret_is_refused():
    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(database_url="postgresql://", jwt_secret="short")


async def test_unknown_path_has_the_error_format(client):
    assert get_error(await client.get("/absent")) == (404, "not_found")


async def test_oversized_json_body_is_refused(client):
    response = await client.post("/auth/register", json=build_registration(name="x" * 600_000))
    assert get_error(response) == (413, "body_too_large")


async def test_log_line_has_the_request_id_of_the_response(client, capsys):
    response = await client.get("/health")
    assert json.loads(capsys.readouterr().out)["request_id"] == response.headers["x-request-id"]


async def test_log_holds_no_credentials(client, capsys):
    registration = build_registration()
    token = (await client.post("/auth/register", json=registration)).json()["token"]
    await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    log = capsys.readouterr().out
    assert [secret for secret in (PASSWORD, token, registration["email"]) if secret in log] == []


async def test_scheduler_plans_the_fipe_job(resources):
    async with run_scheduler(resources) as scheduler:
        assert scheduler.get_job("app.jobs.refresh_fipe_quotes").next_run_time is not None


def test_error_codes_are_unique(app):
    assert len(set(list_error_codes())) == len(list_error_codes())
