import {defineScreen} from '../../helpers/screenDefinition';

export const homeScreen = defineScreen({
  name: 'Home',
  importComponent: async () => (await import('./Home')).Home,
});
