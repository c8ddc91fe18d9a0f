import {Body, Controller, Delete, Get, Patch} from '@nestjs/common';
import {ApiOkResponse, ApiOperation} from '@nestjs/swagger';
import {
  ApiSessionErrors,
  CurrentSession,
  type Session,
} from '../auth/session.decorators.js';
import {AcceptsJson} from '../http/body.decorators.js';
import {
  accountUpdateSchema,
  userSchema,
  type AccountUpdate,
  type User,
} from './account.schemas.js';
import {AccountService} from './account.service.js';

@Controller('account')
@ApiSessionErrors()
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get()
  @ApiOperation({summary: "Read the account's settings"})
  @ApiOkResponse({standardSchema: userSchema})
  getAccount(@CurrentSession() {userId}: Session): Promise<User> {
    return this.accountService.getAccount(userId);
  }

  @Patch()
  @AcceptsJson()
  @ApiOperation({summary: "Change the account's settings"})
  @ApiOkResponse({standardSchema: userSchema})
  updateAccount(
    @CurrentSession() {userId}: Session,
    @Body({schema: accountUpdateSchema}) update: AccountUpdate,
  ): Promise<User> {
    return this.accountService.updateAccount(userId, update);
  }

  @Delete()
  @ApiOperation({summary: 'Delete the account and revoke its Apple grant'})
  @ApiOkResponse({description: 'Every session, key, record and file is gone.'})
  deleteAccount(@CurrentSession() {userId}: Session): Promise<void> {
    return this.accountService.deleteAccount(userId);
  }
}
