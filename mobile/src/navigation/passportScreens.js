import AchievementsScreen from '../screens/passport/AchievementsScreen';
import PointsHistoryScreen from '../screens/passport/PointsHistoryScreen';
import RedemptionScreen from '../screens/rewards/RedemptionScreen';
import RedemptionsScreen from '../screens/rewards/RedemptionsScreen';
import RewardAdminScreen from '../screens/rewards/RewardAdminScreen';
import RewardCodeScreen from '../screens/rewards/RewardCodeScreen';
import RewardFormScreen from '../screens/rewards/RewardFormScreen';
import RewardsScreen from '../screens/rewards/RewardsScreen';
import SubscriptionScreen from '../screens/subscription/SubscriptionScreen';
import UsedBenefitsScreen from '../screens/subscription/UsedBenefitsScreen';

export default {
  Achievements: AchievementsScreen,
  PointsHistory: PointsHistoryScreen,
  Redemption: RedemptionScreen,
  Redemptions: RedemptionsScreen,
  RewardAdmin: RewardAdminScreen,
  RewardCode: RewardCodeScreen,
  RewardForm: RewardFormScreen,
  Rewards: RewardsScreen,
  Subscription: SubscriptionScreen,
  UsedBenefits: UsedBenefitsScreen,
};
