import {defineScreen} from '../../helpers/screenDefinition';

export const accountScreen = defineScreen({
  name: 'Account',
  importComponent: async () => (await import('./Account')).Account,
});

export const accountSetupScreen = defineScreen({
  name: 'AccountSetup',
  presentation: 'modal',
  importComponent: async () => (await import('./AccountSetup')).AccountSetup,
});

export const changePassphraseScreen = defineScreen({
  name: 'ChangePassphrase',
  presentation: 'modal',
  importComponent: async () =>
    (await import('./ChangePassphrase')).ChangePassphrase,
});

export const deleteDataScreen = defineScreen({
  name: 'DeleteData',
  presentation: 'modal',
  importComponent: async () => (await import('./DeleteData')).DeleteData,
});
