import {Module} from '@nestjs/common';
import {AuthModule} from '../auth/auth.module.js';
import {FilesModule} from '../files/files.module.js';
import {CleanupService} from './cleanup.service.js';

@Module({imports: [AuthModule, FilesModule], providers: [CleanupService]})
export class CleanupModule {}
