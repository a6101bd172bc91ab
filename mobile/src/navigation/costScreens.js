import CostsScreen from '../screens/costs/CostsScreen';
import FuelFormScreen from '../screens/fuel/FuelFormScreen';
import FuelLogScreen from '../screens/fuel/FuelLogScreen';
import ResaleReportScreen from '../screens/reports/ResaleReportScreen';

export default {
  Costs: CostsScreen,
  FuelForm: FuelFormScreen,
  FuelLog: FuelLogScreen,
  ResaleReport: ResaleReportScreen,
};
