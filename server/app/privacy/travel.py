from app.models.bike import Bike
from app.models.checkin import Checkin
from app.models.trip import Trip
from app.models.upgrade import UpgradeResult
from app.privacy import TableRule, match_column, match_parent

RULES = [
    TableRule(Checkin, match_column(Checkin.user_id)),
    TableRule(Trip, match_column(Trip.user_id)),
    TableRule(UpgradeResult, match_parent(UpgradeResult.bike_id, Bike.owner_id)),
]
