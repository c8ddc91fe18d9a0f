import {hash, randomBytes} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {UsersRepository} from '../account/users.repository.js';
import {Database} from '../database/database.js';
import {ApiError} from '../http/api-error.js';
import {AppleTokensRepository} from './apple/apple-tokens.repository.js';
import {AppleService} from './apple/apple.service.js';
import type {SignInRequest, SignInResponse} from './auth.schemas.js';
import type {Session} from './session.decorators.js';
import {SessionsRepository} from './sessions.repository.js';

const SESSION_TOKEN_BYTES = 32;

function hashSessionToken(sessionToken: string): Buffer {
  return hash('sha256', sessionToken, 'buffer');
}

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly appleService: AppleService,
    private readonly appleTokens: AppleTokensRepository,
    private readonly sessions: SessionsRepository,
    private readonly users: UsersRepository,
  ) {}

  async signInWithApple(request: SignInRequest): Promise<SignInResponse> {
    const {subject, clientId} = await this.appleService.verifyIdentityToken(
      request.identityToken,
      request.nonce,
    );
    const appleToken =
      request.authorizationCode &&
      (await this.appleService.exchangeCode(
        clientId,
        request.authorizationCode,
      ));
    const sessionToken = randomBytes(SESSION_TOKEN_BYTES).toString('base64url');

    return this.database.runTransaction(async transaction => {
      const user = await this.users.upsertUser(transaction, subject);
      await this.sessions.insertSession(
        transaction,
        {userId: user.id, tokenHash: hashSessionToken(sessionToken)},
        request.deviceName,
      );
      if (appleToken) {
        await this.appleTokens.saveToken(transaction, user.id, appleToken);
      }
      return {sessionToken, user};
    });
  }

  async authenticate(sessionToken: string): Promise<Session> {
    const tokenHash = hashSessionToken(sessionToken);
    const session = await this.sessions.findActiveSession(
      this.database,
      tokenHash,
    );
    if (!session) {
      throw new ApiError(
        'session_invalid',
        'The session token is unknown, expired or revoked',
      );
    }
    if (session.isRenewalDue) {
      await this.sessions.renewSession(this.database, tokenHash);
    }
    return {userId: session.userId, tokenHash};
  }

  signOut({tokenHash}: Session): Promise<void> {
    return this.sessions.deleteSession(this.database, tokenHash);
  }

  deleteExpiredSessions(): Promise<number> {
    return this.sessions.deleteExpiredSessions(this.database);
  }
}
