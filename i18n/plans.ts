import type {Plan} from '../domain/plans/plan';
import {createMessages} from './createMessages';
import {intl} from './intl';

const messages = createMessages<Plan>('plans', {
  free: 'Plan gratuito',
  trial: 'Prueba de Morral Plus',
  plus: 'Morral Plus',
});

export function getPlanName(plan: Plan): string {
  return intl.formatMessage(messages[plan]);
}
