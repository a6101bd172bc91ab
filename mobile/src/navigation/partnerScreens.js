import OperatorConsoleScreen from '../screens/operator/OperatorConsoleScreen';
import OperatorPartnerScreen from '../screens/operator/OperatorPartnerScreen';
import OperatorPartnersScreen from '../screens/operator/OperatorPartnersScreen';
import PartnerDecisionFormScreen from '../screens/operator/PartnerDecisionFormScreen';
import PartnerDetailScreen from '../screens/partners/PartnerDetailScreen';
import ServiceSearchScreen from '../screens/partners/ServiceSearchScreen';
import ApplicationFormScreen from '../screens/partnerSettings/ApplicationFormScreen';
import ApplicationScreen from '../screens/partnerSettings/ApplicationScreen';
import BenefitFormScreen from '../screens/partnerSettings/BenefitFormScreen';
import ClosureFormScreen from '../screens/partnerSettings/ClosureFormScreen';
import ClosuresScreen from '../screens/partnerSettings/ClosuresScreen';
import HoursFormScreen from '../screens/partnerSettings/HoursFormScreen';
import PartnerProfileFormScreen from '../screens/partnerSettings/PartnerProfileFormScreen';
import PartnerSettingsScreen from '../screens/partnerSettings/PartnerSettingsScreen';
import PhotosFormScreen from '../screens/partnerSettings/PhotosFormScreen';
import ServiceFormScreen from '../screens/partnerSettings/ServiceFormScreen';
import ServicesScreen from '../screens/partnerSettings/ServicesScreen';
import StaffFormScreen from '../screens/partnerSettings/StaffFormScreen';
import StaffScreen from '../screens/partnerSettings/StaffScreen';

export default {
  OperatorConsole: OperatorConsoleScreen,
  OperatorPartner: OperatorPartnerScreen,
  OperatorPartners: OperatorPartnersScreen,
  PartnerApplication: ApplicationScreen,
  PartnerApplicationForm: ApplicationFormScreen,
  PartnerBenefitForm: BenefitFormScreen,
  PartnerClosureForm: ClosureFormScreen,
  PartnerClosures: ClosuresScreen,
  PartnerDecisionForm: PartnerDecisionFormScreen,
  PartnerDetail: PartnerDetailScreen,
  PartnerHoursForm: HoursFormScreen,
  PartnerPhotosForm: PhotosFormScreen,
  PartnerProfileForm: PartnerProfileFormScreen,
  PartnerServiceForm: ServiceFormScreen,
  PartnerServices: ServicesScreen,
  PartnerSettings: PartnerSettingsScreen,
  PartnerStaff: StaffScreen,
  PartnerStaffForm: StaffFormScreen,
  ServiceSearch: ServiceSearchScreen,
};
