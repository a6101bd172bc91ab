from fastapi import APIRouter

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.pagination import PageQuery
from app.path_parameters import BikeId, MediaId
from app.schemas.common import Page
from app.schemas.document import DocumentsCreate, Invoice
from app.schemas.media import MediaPublic
from app.services import documents

router = APIRouter(tags=["documents"])


@router.get("/bikes/{bikeId}/documents")
async def list_documents(
    bike_id: BikeId, user: CurrentUser, session: DatabaseSession
) -> Page[MediaPublic]:
    return Page[MediaPublic](items=await documents.list_documents(session, user.id, bike_id))


@router.post("/bikes/{bikeId}/documents", status_code=201)
async def add_documents(
    bike_id: BikeId, body: DocumentsCreate, user: CurrentUser, session: DatabaseSession
) -> Page[MediaPublic]:
    items = await documents.add_documents(session, user.id, bike_id, body.media_ids)
    return Page[MediaPublic](items=items)


@router.delete("/bikes/{bikeId}/documents/{mediaId}", status_code=204)
async def delete_document(
    bike_id: BikeId,
    media_id: MediaId,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> None:
    await documents.delete_document(session, resources.media_storage, user.id, bike_id, media_id)


@router.get("/bikes/{bikeId}/invoices")
async def list_invoices(
    bike_id: BikeId, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[Invoice]:
    return await documents.list_invoices(session, user.id, bike_id, page)
