import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiError} from '../http/api-error.js';
import {AuthService} from './auth.service.js';
import {Anonymous, type SessionRequest} from './session.decorators.js';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authService: AuthService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(Anonymous, context.getHandler())) {
      return true;
    }
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
      throw new ApiError(
        'session_invalid',
        'Authorization header must hold a bearer token',
      );
    }
    request.session = await this.authService.authenticate(token);
    return true;
  }
}
