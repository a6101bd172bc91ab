from app.models.bike import Bike
from app.models.fuel import FuelFill
from app.privacy import TableRule, match_parent

RULES = [TableRule(FuelFill, match_parent(FuelFill.bike_id, Bike.owner_id))]
