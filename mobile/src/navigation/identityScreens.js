import IdentityQrScreen from '../screens/identity/IdentityQrScreen';
import BookingCodeScreen from '../screens/scanner/BookingCodeScreen';
import ScannerScreen from '../screens/scanner/ScannerScreen';
import ScanResultScreen from '../screens/scanner/ScanResultScreen';

export default {
  BookingCode: BookingCodeScreen,
  IdentityQr: IdentityQrScreen,
  Scanner: ScannerScreen,
  ScanResult: ScanResultScreen,
};
