from app.models.passport import Passport, PointEvent, UnlockedAchievement
from app.models.reward import Redemption
from app.models.subscription import Subscription
from app.privacy import TableRule, match_column

RULES = [
    TableRule(Redemption, match_column(Redemption.user_id)),
    TableRule(Passport, match_column(Passport.user_id)),
    TableRule(PointEvent, match_column(PointEvent.user_id)),
    TableRule(UnlockedAchievement, match_column(UnlockedAchievement.user_id)),
    TableRule(
        Subscription, match_column(Subscription.user_id), excluded_columns=["store_reference"]
    ),
]
