import {defineScreen} from '../../helpers/screenDefinition';

export const paywallScreen = defineScreen({
  name: 'Paywall',
  presentation: 'modal',
  importComponent: async () => (await import('./Paywall')).Paywall,
});
