import {Module} from '@nestjs/common';
import {AccountModule} from '../account/account.module.js';
import {KeysController} from './keys.controller.js';
import {KeysRepository} from './keys.repository.js';
import {KeysService} from './keys.service.js';

@Module({
  imports: [AccountModule],
  controllers: [KeysController],
  providers: [KeysService, KeysRepository],
  exports: [KeysRepository],
})
export class KeysModule {}
