import { getLocales } from 'expo-localization';

export default { getLanguageCode: () => getLocales()[0].languageCode };
