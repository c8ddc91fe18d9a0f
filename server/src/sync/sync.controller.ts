import {Body, Controller, Get, HttpCode, Post, Query} from '@nestjs/common';
import {ApiOkResponse, ApiOperation} from '@nestjs/swagger';
import {
  ApiSessionErrors,
  CurrentSession,
  type Session,
} from '../auth/session.decorators.js';
import {MAX_CHANGES_PER_PAGE, MAX_PAGE_BYTES} from '../config/limits.js';
import {ApiErrors} from '../http/api-errors.decorator.js';
import {AcceptsJson} from '../http/body.decorators.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from './sync.schemas.js';
import {SyncService} from './sync.service.js';

const PAGE_LIMITS = `at most ${MAX_CHANGES_PER_PAGE} changes in ${MAX_PAGE_BYTES} bytes of JSON`;

@Controller('sync')
@ApiSessionErrors()
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post('push')
  @HttpCode(200)
  @AcceptsJson({maxBytes: MAX_PAGE_BYTES, errorCode: 'push_too_large'})
  @ApiOperation({
    summary: 'Store changes',
    description:
      `Accepts ${PAGE_LIMITS}, in one transaction. The greater ` +
      '`updatedAt` wins, and a tie keeps the stored copy.',
  })
  @ApiOkResponse({standardSchema: pushResponseSchema})
  @ApiErrors(
    'key_mismatch',
    'too_many_changes',
    'record_too_large',
    'too_many_remote_keys',
  )
  pushChanges(
    @CurrentSession() {userId}: Session,
    @Body({schema: pushRequestSchema}) request: PushRequest,
  ): Promise<PushResponse> {
    return this.syncService.pushChanges(userId, request);
  }

  @Get('pull')
  @ApiOperation({
    summary: 'Read changes after a cursor',
    description: `Returns ${PAGE_LIMITS}, in the order they were stored.`,
  })
  @ApiOkResponse({standardSchema: pullResponseSchema})
  @ApiErrors('invalid_request', 'cursor_invalid')
  pullChanges(
    @CurrentSession() {userId}: Session,
    @Query({schema: pullQuerySchema}) {since}: PullQuery,
  ): Promise<PullResponse> {
    return this.syncService.pullChanges(userId, since);
  }
}
