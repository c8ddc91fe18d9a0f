import {defineScreen} from '../../helpers/screenDefinition';

export const welcomeScreen = defineScreen({
  name: 'Welcome',
  importComponent: async () => (await import('./Welcome')).Welcome,
});
