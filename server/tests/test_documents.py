from tests.support import create_entry, get_json, list_items, list_stored_files, upload_pdf


async def add_document(rider, bike):
    document = await upload_pdf(rider)
    get_json(
        await rider.post(f"/bikes/{bike['id']}/documents", json={"mediaIds": [document["id"]]})
    )
    return document


async def test_added_documents_keep_their_order(rider, bike):
    documents = [await add_document(rider, bike) for _ in range(2)]
    assert await list_items(rider, f"/bikes/{bike['id']}/documents") == documents


async def test_deleting_a_document_deletes_its_file(rider, bike, settings):
    document = await add_document(rider, bike)
    await rider.delete(f"/bikes/{bike['id']}/documents/{document['id']}")
    assert list_stored_files(settings) == []


async def test_invoices_name_their_entry(rider, bike):
    file = await upload_pdf(rider)
    entry = await create_entry(rider, bike, attachmentIds=[file["id"]])
    await create_entry(rider, bike, type="chain")
    assert await list_items(rider, f"/bikes/{bike['id']}/invoices") == [
        {"file": file, "entryId": entry["id"], "type": "oil", "date": entry["date"]}
    ]
