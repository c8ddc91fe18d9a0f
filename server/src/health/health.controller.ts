import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse, ApiOperation} from '@nestjs/swagger';
import {SkipThrottle} from '@nestjs/throttler';
import {Anonymous} from '../auth/session.decorators.js';
import {ApiErrors} from '../http/api-errors.decorator.js';
import {healthSchema, HealthService, type Health} from './health.service.js';

@Controller('health')
@ApiErrors('internal_error', 'database_unavailable')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get()
  @Anonymous()
  @SkipThrottle()
  @ApiOperation({summary: 'Check the database connection', security: []})
  @ApiOkResponse({standardSchema: healthSchema})
  checkHealth(): Promise<Health> {
    return this.healthService.checkHealth();
  }
}
