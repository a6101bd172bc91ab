import DueDateFormScreen from '../screens/reminders/DueDateFormScreen';
import RemindersScreen from '../screens/reminders/RemindersScreen';
import RideDetailScreen from '../screens/rides/RideDetailScreen';
import RideFormScreen from '../screens/rides/RideFormScreen';
import RidesScreen from '../screens/rides/RidesScreen';

export default {
  DueDateForm: DueDateFormScreen,
  Reminders: RemindersScreen,
  RideDetail: RideDetailScreen,
  RideForm: RideFormScreen,
  Rides: RidesScreen,
};
