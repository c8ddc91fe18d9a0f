import {request as createHttpRequest, type IncomingMessage} from 'node:http';
import {once} from 'node:events';
import supertest, {type Response, type Test} from 'supertest';
import type {AccountKey} from '../../src/keys/keys.schemas.js';
import type {Change, PullResponse} from '../../src/sync/sync.schemas.js';
import {KEY_ID} from './builders.js';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

const UPLOAD_CHUNK = Buffer.alloc(1024);

/** supertest sends a request only once it is awaited. */
export async function startRequest(request: Test): Promise<Response> {
  return await request;
}

/** One signed-in phone. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly sessionToken: string,
    readonly userId: string,
  ) {}

  request(method: Method, path: string): Test {
    const agent = supertest(this.baseUrl);
    return agent[method](path).auth(this.sessionToken, {type: 'bearer'});
  }

  putKey(key: AccountKey): Test {
    return this.request('put', '/keys').send(key);
  }

  push(changes: unknown[], keyId = KEY_ID): Test {
    return this.request('post', '/sync/push').send({keyId, changes});
  }

  pull(since?: string): Test {
    return this.request('get', '/sync/pull').query({since});
  }

  async pullPages(since?: string): Promise<PullResponse[]> {
    const page: PullResponse = (await this.pull(since).expect(200)).body;
    return page.hasMore
      ? [page, ...(await this.pullPages(page.cursor))]
      : [page];
  }

  async pullChanges(since?: string): Promise<Change[]> {
    return (await this.pullPages(since)).flatMap(page => page.changes);
  }

  putFile(remoteKey: string, content = Buffer.from('photo')): Test {
    return this.request('put', `/files/${remoteKey}`)
      .type('application/octet-stream')
      .send(content);
  }

  getFile(remoteKey: string): Test {
    return this.request('get', `/files/${remoteKey}`);
  }

  /** Sends the first half of a file, once the server has read the headers. */
  async startUpload(remoteKey: string) {
    const request = createHttpRequest(`${this.baseUrl}/files/${remoteKey}`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${this.sessionToken}`,
        'Content-Type': 'application/octet-stream',
        'Content-Length': UPLOAD_CHUNK.length * 2,
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');
    request.write(UPLOAD_CHUNK);
    const responsePromise = once(request, 'response');

    return {
      async finish(): Promise<number | undefined> {
        request.end(UPLOAD_CHUNK);
        const [response] = (await responsePromise) as [IncomingMessage];
        return response.resume().statusCode;
      },
      async abort(): Promise<void> {
        request.destroy();
        await responsePromise.catch(() => {});
      },
    };
  }
}
