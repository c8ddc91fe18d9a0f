import {defineScreen} from '../../helpers/screenDefinition';

export const privacyPolicyScreen = defineScreen({
  name: 'PrivacyPolicy',
  importComponent: async () => (await import('./PrivacyPolicy')).PrivacyPolicy,
});

export const licenceListScreen = defineScreen({
  name: 'LicenceList',
  importComponent: async () => (await import('./LicenceList')).LicenceList,
});

export const licenceTextScreen = defineScreen({
  name: 'LicenceText',
  importComponent: async () => (await import('./LicenceText')).LicenceText,
});
