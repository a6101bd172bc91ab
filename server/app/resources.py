"""The long-lived objects that the requests and jobs of one worker share."""

from dataclasses import dataclass

from app.database import Database
from app.events.hub import EventHub
from app.gateways import Gateways
from app.media_storage import MediaStorage
from app.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    gateways: Gateways
    database: Database
    media_storage: MediaStorage
    event_hub: EventHub


def create_resources(settings: Settings, gateways: Gateways) -> Resources:
    return Resources(
        settings, gateways, Database(settings), MediaStorage(settings.media_directory), EventHub()
    )
