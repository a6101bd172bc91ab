from app.models.bike import Bike, OdometerReading
from app.models.maintenance import MaintenanceEntry
from app.models.media import Media
from app.privacy import TableRule, match_column, match_parent

RULES = [
    TableRule(Bike, match_column(Bike.owner_id)),
    TableRule(OdometerReading, match_parent(OdometerReading.bike_id, Bike.owner_id)),
    TableRule(MaintenanceEntry, match_parent(MaintenanceEntry.bike_id, Bike.owner_id)),
    TableRule(Media, match_column(Media.owner_id), excluded_columns=["storage_key"]),
]
