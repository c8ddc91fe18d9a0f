import {Body, Controller, HttpCode, Post} from '@nestjs/common';
import {z} from 'zod';
import {Anonymous} from '../src/auth/session.decorators.js';
import {AcceptsJson} from '../src/http/body.decorators.js';
import {FakeApple} from './fake-apple.js';

const tokenRequestSchema = z.object({
  subject: z.string().regex(/^\P{Cc}{1,255}$/u),
  /** The raw nonce, as later sent to `POST /auth/apple`. */
  nonce: z.string().min(1),
});

type TokenRequest = z.infer<typeof tokenRequestSchema>;

@Controller('dev')
export class DevController {
  constructor(private readonly fakeApple: FakeApple) {}

  @Post('apple-identity-token')
  @HttpCode(200)
  @Anonymous()
  @AcceptsJson()
  async createIdentityToken(
    @Body({schema: tokenRequestSchema}) {subject, nonce}: TokenRequest,
  ): Promise<{identityToken: string}> {
    return {
      identityToken: await this.fakeApple.signIdentityToken(subject, nonce),
    };
  }
}
