from app.models.benefit_use import BenefitUse
from app.models.qr_seed import QrSeed
from app.privacy import TableRule, match_column

RULES = [
    TableRule(QrSeed, match_column(QrSeed.user_id), excluded_columns=["seed"]),
    # benefit_text is the partner's, and is withheld from non-subscribers.
    TableRule(BenefitUse, match_column(BenefitUse.rider_id), excluded_columns=["benefit_text"]),
]
