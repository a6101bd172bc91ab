import io
import json
from zipfile import ZipFile

from app.privacy import list_table_rules
from tests.support import PDF_BYTES, create_bike, create_entry, list_stored_files, upload_pdf


async def download_archive(rider):
    response = await rider.get("/me/export")
    return ZipFile(io.BytesIO(response.raise_for_status().content))


def read_rows(archive, table_name):
    return json.loads(archive.read(f"data/{table_name}.json"))


async def test_export_has_one_file_per_rule(rider):
    expected_names = [f"data/{rule.table.name}.json" for rule in list_table_rules()]
    assert (await download_archive(rider)).namelist() == expected_names


async def test_export_has_the_profile_without_the_password_hash(rider):
    [user] = read_rows(await download_archive(rider), "users")
    assert (user["email"], "password_hash" in user) == (rider.user["email"], False)


async def test_export_has_rows_that_belong_through_a_parent(rider, bike):
    await create_entry(rider, bike, notes='Óleo "10W-30"')
    [entry] = read_rows(await download_archive(rider), "maintenance_entries")
    assert entry["notes"] == 'Óleo "10W-30"'


async def test_export_has_the_files(rider):
    pdf = await upload_pdf(rider)
    assert (await download_archive(rider)).read(f"files/{pdf['id']}.pdf") == PDF_BYTES


async def test_export_has_nothing_of_another_user(rider, other_rider):
    empty_archive = await download_archive(rider)
    await create_entry(other_rider, await create_bike(other_rider))
    await upload_pdf(other_rider)
    archive = await download_archive(rider)
    assert {name: archive.read(name) for name in archive.namelist()} == {
        name: empty_archive.read(name) for name in empty_archive.namelist()
    }


async def test_missing_file_does_not_corrupt_the_archive(rider, settings):
    await upload_pdf(rider)
    list_stored_files(settings)[0].unlink()
    assert (await download_archive(rider)).testzip() is None
