import {Body, Controller, Delete, HttpCode, Post} from '@nestjs/common';
import {
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import {ApiErrors} from '../http/api-errors.decorator.js';
import {AcceptsJson} from '../http/body.decorators.js';
import {
  signInRequestSchema,
  signInResponseSchema,
  type SignInRequest,
  type SignInResponse,
} from './auth.schemas.js';
import {AuthService} from './auth.service.js';
import {
  Anonymous,
  ApiSessionErrors,
  CurrentSession,
  type Session,
} from './session.decorators.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post('apple')
  @HttpCode(200)
  @Anonymous()
  @AcceptsJson()
  @ApiOperation({
    summary: 'Start a session, creating the account on the first sign-in',
    security: [],
  })
  @ApiOkResponse({standardSchema: signInResponseSchema})
  @ApiErrors(
    'identity_token_invalid',
    'rate_limited',
    'internal_error',
    'apple_unavailable',
    'database_unavailable',
  )
  signInWithApple(
    @Body({schema: signInRequestSchema}) request: SignInRequest,
  ): Promise<SignInResponse> {
    return this.authService.signInWithApple(request);
  }

  @Delete('session')
  @HttpCode(204)
  @ApiOperation({summary: "End this phone's session"})
  @ApiNoContentResponse({description: 'The session token is revoked.'})
  @ApiSessionErrors()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.authService.signOut(session);
  }
}
