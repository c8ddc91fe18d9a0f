import {Module} from '@nestjs/common';
import {AppleModule} from '../auth/apple/apple.module.js';
import {AccountController} from './account.controller.js';
import {AccountService} from './account.service.js';
import {UsersRepository} from './users.repository.js';

@Module({
  imports: [AppleModule],
  controllers: [AccountController],
  providers: [AccountService, UsersRepository],
  exports: [UsersRepository],
})
export class AccountModule {}
