from fastapi import APIRouter, Response

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.path_parameters import BikeId
from app.schemas.resale_report import ResaleReport
from app.services import csv_exports, resale_report
from app.services.csv_labels import CSV_LABELS, CsvLanguage

router = APIRouter(tags=["bike exports"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/bikes/{bikeId}/resale-report")
async def get_resale_report(
    bike_id: BikeId, user: CurrentUser, session: DatabaseSession
) -> ResaleReport:
    return await resale_report.build_report(session, user.id, bike_id)


@router.get("/bikes/{bikeId}/maintenance.csv", response_class=CsvResponse)
async def export_maintenance_csv(
    bike_id: BikeId, user: CurrentUser, session: DatabaseSession, language: CsvLanguage = "pt-BR"
) -> CsvResponse:
    labels = CSV_LABELS[language]
    return CsvResponse(await csv_exports.export_maintenance(session, user.id, bike_id, labels))


@router.get("/bikes/{bikeId}/fills.csv", response_class=CsvResponse)
async def export_fills_csv(
    bike_id: BikeId, user: CurrentUser, session: DatabaseSession, language: CsvLanguage = "pt-BR"
) -> CsvResponse:
    labels = CSV_LABELS[language]
    return CsvResponse(await csv_exports.export_fills(session, user.id, bike_id, labels))
