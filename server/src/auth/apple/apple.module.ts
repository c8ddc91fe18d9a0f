import {Module} from '@nestjs/common';
import {AppleTokensRepository} from './apple-tokens.repository.js';
import {AppleService} from './apple.service.js';

@Module({
  providers: [AppleService, AppleTokensRepository],
  exports: [AppleService, AppleTokensRepository],
})
export class AppleModule {}
