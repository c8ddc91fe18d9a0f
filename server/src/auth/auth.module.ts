import {Module} from '@nestjs/common';
import {AccountModule} from '../account/account.module.js';
import {AppleModule} from './apple/apple.module.js';
import {AuthController} from './auth.controller.js';
import {AuthService} from './auth.service.js';
import {SessionsRepository} from './sessions.repository.js';

@Module({
  imports: [AccountModule, AppleModule],
  controllers: [AuthController],
  providers: [AuthService, SessionsRepository],
  exports: [AuthService],
})
export class AuthModule {}
