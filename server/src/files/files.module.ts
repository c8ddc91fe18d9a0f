import {Module} from '@nestjs/common';
import {AccountModule} from '../account/account.module.js';
import {FilesController} from './files.controller.js';
import {FilesRepository} from './files.repository.js';
import {FilesService} from './files.service.js';

@Module({
  imports: [AccountModule],
  controllers: [FilesController],
  providers: [FilesService, FilesRepository],
  exports: [FilesService, FilesRepository],
})
export class FilesModule {}
