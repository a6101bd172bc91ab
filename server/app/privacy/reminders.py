from app.models.due_date import DueDate
from app.privacy import TableRule, match_column

RULES = [TableRule(DueDate, match_column(DueDate.user_id))]
