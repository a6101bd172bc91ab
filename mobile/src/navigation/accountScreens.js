import DataExportScreen from '../screens/settings/DataExportScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import EmailFormScreen from '../screens/settings/EmailFormScreen';
import PasswordFormScreen from '../screens/settings/PasswordFormScreen';
import PhoneFormScreen from '../screens/settings/PhoneFormScreen';
import ProfileFormScreen from '../screens/settings/ProfileFormScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

export default {
  DataExport: DataExportScreen,
  DeleteAccount: DeleteAccountScreen,
  EmailForm: EmailFormScreen,
  PasswordForm: PasswordFormScreen,
  PhoneForm: PhoneFormScreen,
  ProfileForm: ProfileFormScreen,
  Settings: SettingsScreen,
};
