import {Module} from '@nestjs/common';
import {AccountModule} from '../account/account.module.js';
import {FilesModule} from '../files/files.module.js';
import {KeysModule} from '../keys/keys.module.js';
import {RecordsRepository} from './records.repository.js';
import {SyncStateRepository} from './sync-state.repository.js';
import {SyncController} from './sync.controller.js';
import {SyncService} from './sync.service.js';

@Module({
  imports: [AccountModule, FilesModule, KeysModule],
  controllers: [SyncController],
  providers: [SyncService, RecordsRepository, SyncStateRepository],
})
export class SyncModule {}
