import {defineScreen} from '../../helpers/screenDefinition';

export const lockScreen = defineScreen({
  name: 'Lock',
  presentation: 'overlay',
  importComponent: async () => (await import('./Lock')).Lock,
});
