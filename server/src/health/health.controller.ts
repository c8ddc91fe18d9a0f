import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse, ApiOperation} from '@nestjs/swagger';
import {SkipThrottle} from '@nestjs/throttler';
import {z} from 'zod';
import {Anonymous} from '../auth/session.decorators.js';
import {Database} from '../database/database.js';
import {ApiErrors} from '../http/api-errors.decorator.js';
import {HealthRepository} from './health.repository.js';

const healthSchema = z.object({status: z.literal('ok')}).meta({id: 'Health'});

@Controller('health')
@ApiErrors('internal_error', 'database_unavailable')
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly healthRepository: HealthRepository,
  ) {}

  @Get()
  @Anonymous()
  @SkipThrottle()
  @ApiOperation({summary: 'Check the database connection', security: []})
  @ApiOkResponse({standardSchema: healthSchema})
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.healthRepository.ping(this.database);
    return {status: 'ok'};
  }
}
