import type {
  BiometricsAvailability,
  BiometricsService,
} from '../../services/device';

export interface FakeBiometricsService extends BiometricsService {
  availability: BiometricsAvailability;
  outcome: 'success' | 'failure';
  prompts: string[];
}

export function createFakeBiometricsService(): FakeBiometricsService {
  const service: FakeBiometricsService = {
    availability: 'available',
    outcome: 'success',
    prompts: [],
    getAvailability: async () => service.availability,
    async authenticate(prompt) {
      service.prompts.push(prompt);
      return (
        service.availability === 'available' && service.outcome === 'success'
      );
    },
  };
  return service;
}
