import {defineScreen} from '../../helpers/screenDefinition';

export const settingsScreen = defineScreen({
  name: 'Settings',
  mountsWhenVisible: true,
  importComponent: async () => (await import('./Settings')).Settings,
});
