from app.models.club import ClubMember
from app.models.ride import Ride, RideAttendance
from app.privacy import TableRule, match_column, match_parent

RULES = [
    TableRule(Ride, match_column(Ride.author_id)),
    TableRule(RideAttendance, match_parent(RideAttendance.member_id, ClubMember.user_id)),
]
