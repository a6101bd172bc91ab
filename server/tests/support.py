"""Builders that create records through the API."""

import io
from datetime import UTC, datetime
from uuid import uuid4

import httpx
from PIL import Image

from dev.fakes import FakeServiceTransport

# 09:00 on a Monday in São Paulo.
START_TIME = datetime(2026, 6, 15, 12, tzinfo=UTC)
TODAY = "2026-06-15"
PASSWORD = "correct horse"
SAO_PAULO_CODE = 3550308
PDF_BYTES = b"%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n"


class RecordingTransport(FakeServiceTransport):
    """The fake services. handlers[host] replaces one; when it returns None, the fake answers."""

    def __init__(self):
        self.requests = []
        self.handlers = {}

    async def handle_async_request(self, request):
        assert request.url.host.endswith(".fake"), f"Unexpected request to {request.url.host}"
        self.requests.append(request)
        handler = self.handlers.get(request.url.host)
        response = handler(request) if handler else None
        return response or await super().handle_async_request(request)

    async def aclose(self):
        """There is no connection pool to close."""


def get_json(response, expected_status=None):
    """Return the body of a response that has expected_status, by default any success."""
    expected_statuses = [expected_status] if expected_status else [200, 201, 202]
    assert response.status_code in expected_statuses, response.text
    return response.json()


def get_error(response):
    """Return (status code, error code)."""
    return response.status_code, response.json().get("code")


def build_registration(**fields):
    return {
        "email": f"{uuid4().hex}@example.com",
        "password": PASSWORD,
        "name": "Piloto de Teste",
        "cityCode": SAO_PAULO_CODE,
        **fields,
    }


async def sign_up(app, **fields):
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api")
    result = get_json(await client.post("/auth/register", json=build_registration(**fields)))
    client.headers["Authorization"] = f"Bearer {result['token']}"
    client.user = result["user"]
    return client


async def post_bike(rider, **fields):
    body = {"brand": "Honda", "model": "CG 160", "year": 2021, "currentKm": 12_000, **fields}
    return await rider.post("/bikes", json=body)


async def create_bike(rider, **fields):
    return get_json(await post_bike(rider, **fields))


async def fetch_bike(rider, bike):
    return get_json(await rider.get(f"/bikes/{bike['id']}"))


async def post_entry(rider, bike, **fields):
    body = {"type": "oil", "date": TODAY, "km": 12_000, **fields}
    return await rider.post(f"/bikes/{bike['id']}/maintenance", json=body)


async def create_entry(rider, bike, **fields):
    return get_json(await post_entry(rider, bike, **fields))


async def list_items(rider, path, **params):
    return get_json(await rider.get(path, params=params))["items"]


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", colour="red", **options):
    output = io.BytesIO()
    Image.new(mode, size, colour).save(output, image_format, **options)
    return output.getvalue()


async def post_file(rider, content, file_name="file", **fields):
    return await rider.post("/media", files={"file": (file_name, content)}, data=fields)


async def upload_image(rider):
    return get_json(await post_file(rider, encode_image(), "foto.jpg"))


async def upload_pdf(rider):
    return get_json(await post_file(rider, PDF_BYTES, "nota.pdf"))


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
