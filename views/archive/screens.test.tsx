import {renderApp} from '../../test/support/renderApp';

const mockEvaluatedModules: string[] = [];

jest.mock('fflate', () => mockEvaluatedModules.push('fflate'));
jest.mock('unzipit', () => mockEvaluatedModules.push('unzipit'));
jest.mock('../../store/archive', () => mockEvaluatedModules.push('archive'));

it('evaluates no archive code at launch or in Settings', async () => {
  const app = await renderApp();

  await app.pressTab('Ajustes');

  await app.findByText('Exportar todo');
  expect(mockEvaluatedModules).toEqual([]);
});
