import {defineScreen} from '../../helpers/screenDefinition';

export const recoveryScreen = defineScreen({
  name: 'Recovery',
  importComponent: async () => (await import('./Recovery')).Recovery,
});
