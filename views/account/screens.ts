import {defineScreen} from '../../helpers/screenDefinition';

export const accountScreen = defineScreen({
  name: 'Account',
  importComponent: async () => (await import('./Account')).Account,
});
