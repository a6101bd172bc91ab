from fastapi import APIRouter

from app.dependencies import AppResources
from app.schemas.common import Schema

router = APIRouter(tags=["config"])


class FeatureConfig(Schema):
    """Which features have their external service configured."""

    has_sms: bool
    has_mail: bool
    has_routing: bool
    has_upgrade_ideas: bool
    has_billing: bool


@router.get("/config")
async def get_config(resources: AppResources) -> FeatureConfig:
    gateways = resources.gateways
    return FeatureConfig(
        has_sms=gateways.sms is not None,
        has_mail=gateways.mailer is not None,
        has_routing=gateways.routing is not None,
        has_upgrade_ideas=gateways.language_model is not None,
        has_billing=bool(gateways.receipt_verifiers),
    )
