import {Body, Controller, Get, HttpCode, Put} from '@nestjs/common';
import {
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import {
  ApiSessionErrors,
  CurrentSession,
  type Session,
} from '../auth/session.decorators.js';
import {ApiErrors} from '../http/api-errors.decorator.js';
import {AcceptsJson} from '../http/body.decorators.js';
import {accountKeySchema, type AccountKey} from './keys.schemas.js';
import {KeysService} from './keys.service.js';

@Controller('keys')
@ApiSessionErrors()
export class KeysController {
  constructor(private readonly keysService: KeysService) {}

  @Get()
  @ApiOperation({summary: 'Read the wrapped account key'})
  @ApiOkResponse({standardSchema: accountKeySchema})
  @ApiErrors('key_not_found')
  getKey(@CurrentSession() {userId}: Session): Promise<AccountKey> {
    return this.keysService.getKey(userId);
  }

  @Put()
  @HttpCode(204)
  @AcceptsJson()
  @ApiOperation({
    summary: 'Store the wrapped account key',
    description:
      'The first `keyId` is permanent. A request with the same `keyId` ' +
      'replaces `wrappedKey` and `kdf`, which changes the passphrase.',
  })
  @ApiNoContentResponse({description: 'The key is stored.'})
  @ApiErrors('key_mismatch')
  putKey(
    @CurrentSession() {userId}: Session,
    @Body({schema: accountKeySchema}) key: AccountKey,
  ): Promise<void> {
    return this.keysService.putKey(userId, key);
  }
}
