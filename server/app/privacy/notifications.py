from app.models.notification import Notification
from app.privacy import TableRule, match_column

RULES = [TableRule(Notification, match_column(Notification.user_id))]
