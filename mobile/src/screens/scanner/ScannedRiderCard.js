import Card from '../../components/Card';
import Divider from '../../components/Divider';
import BikeSummary from '../identity/BikeSummary';
import RiderSummary from '../identity/RiderSummary';

export default function ScannedRiderCard({ scan }) {
  return (
    <Card>
      <RiderSummary rider={scan.rider} />
      <Divider />
      <BikeSummary bike={scan.bike} />
    </Card>
  );
}
