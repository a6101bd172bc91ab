import CheckinDetailScreen from '../screens/checkins/CheckinDetailScreen';
import CheckinFormScreen from '../screens/checkins/CheckinFormScreen';
import CheckinsScreen from '../screens/checkins/CheckinsScreen';
import TripDetailScreen from '../screens/trips/TripDetailScreen';
import TripPlannerScreen from '../screens/trips/TripPlannerScreen';
import TripsScreen from '../screens/trips/TripsScreen';
import UpgradeIdeasScreen from '../screens/upgrades/UpgradeIdeasScreen';

export default {
  CheckinDetail: CheckinDetailScreen,
  CheckinForm: CheckinFormScreen,
  Checkins: CheckinsScreen,
  TripDetail: TripDetailScreen,
  TripPlanner: TripPlannerScreen,
  Trips: TripsScreen,
  UpgradeIdeas: UpgradeIdeasScreen,
};
