import {Injectable} from '@nestjs/common';
import {z} from 'zod';
import {Database} from '../database/database.js';
import {HealthRepository} from './health.repository.js';

export const healthSchema = z
  .object({status: z.literal('ok')})
  .meta({id: 'Health'});

export type Health = z.infer<typeof healthSchema>;

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly healthRepository: HealthRepository,
  ) {}

  async checkHealth(): Promise<Health> {
    await this.healthRepository.pingDatabase(this.database);
    return {status: 'ok'};
  }
}
