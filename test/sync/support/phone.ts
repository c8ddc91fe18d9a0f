import {createHash} from 'node:crypto';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import type {Document} from '../../../domain/documents/document';
import type {PhotoDraft} from '../../../domain/photos/photo';
import {type AppStorage, createStorage} from '../../../persistence/storage';
import {createSyncEngine, type SyncEngine} from '../../../sync/syncEngine';
import {buildDocument} from '../../support/builders';
import type {TestServer} from '../../support/server';
import {buildImages, getPhotosByTitle, readPhotos} from '../../support/storage';

export const PASSPHRASE = 'perdiz roja de ejemplo';

type DocumentChanges = Partial<
  Omit<Document, 'photos'> & {photos: PhotoDraft[]}
>;

const runningPhones = new Set<Phone>();

afterEach(async () => {
  await Promise.all([...runningPhones].map(phone => phone.engine.stop()));
  runningPhones.clear();
});

/** The real storage and sync engine on one set of fake services. */
export class Phone {
  readonly services;
  storage!: AppStorage;
  engine!: SyncEngine;

  constructor(server: TestServer, {useArgon2 = false} = {}) {
    this.services = createFakeServices({
      buildSettings: {apiBaseUrl: server.url},
    });
    if (!useArgon2) {
      // Argon2id takes about a second for each sign-in.
      this.services.crypto.deriveKey = async (passphrase, {salt}) =>
        new Uint8Array(
          createHash('sha256').update(passphrase).update(salt).digest(),
        );
    }
  }

  get state() {
    return this.engine.getState();
  }

  /** Starts the app and waits for its first sync. */
  async launch() {
    this.storage = createStorage(this.services);
    await this.storage.open();
    this.engine = createSyncEngine(this.services, this.storage);
    this.engine.start();
    runningPhones.add(this);
    await this.sync();
    return this;
  }

  /** Abandons the engine, whose interrupted write never settles. */
  kill() {
    this.engine.stop();
    runningPhones.delete(this);
  }

  async restart() {
    await this.engine.stop();
    await this.launch();
    await this.storage.removeUnreferencedPhotos();
  }

  sync() {
    return this.engine.syncNow();
  }

  /** Resolves when no sync is running or queued, without requesting one. */
  waitForSyncEnd() {
    return new Promise<void>(resolve => {
      const checkStatus = () => {
        if (this.state.status !== 'syncing') {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.engine.addListener(checkStatus);
      checkStatus();
    });
  }

  disconnect() {
    this.services.network.setAirplaneMode(true);
  }

  reconnect() {
    this.services.network.setAirplaneMode(false);
    return this.sync();
  }

  /** Answers each step as a user who agrees and knows the passphrase. */
  async completeAccountSteps() {
    if (this.state.accountStep === 'sessionExpired') {
      await this.engine.signIn();
    }
    if (this.state.accountStep === 'confirmAccountSwitch') {
      await this.engine.confirmAccountSwitch();
    }
    if (this.state.accountStep === 'createPassphrase') {
      await this.engine.createPassphrase(PASSPHRASE);
    }
    if (this.state.accountStep === 'enterPassphrase') {
      await this.engine.enterPassphrase(PASSPHRASE);
    }
    await this.waitForSyncEnd();
  }

  beginSignIn(subject = 'first-account') {
    this.services.appleSignIn.subject = subject;
    return this.engine.signIn();
  }

  async signIn(subject?: string) {
    await this.beginSignIn(subject);
    await this.completeAccountSteps();
    return this;
  }

  /** Saves a new document, and waits for the sync that the write starts. */
  addDocument(changes: DocumentChanges = {}) {
    return this.editDocument(buildDocument(), changes);
  }

  async editDocument(document: Document, changes: DocumentChanges) {
    const saved = await this.storage.records.save({...document, ...changes});
    await this.waitForSyncEnd();
    return saved as Document;
  }

  async removeDocument(document: Document) {
    await this.storage.records.remove(document);
    await this.waitForSyncEnd();
  }

  async getDocuments() {
    const {records} = await this.storage.records.load('document');
    return records.sort((left, right) => left.title.localeCompare(right.title));
  }

  async getTitles() {
    return (await this.getDocuments()).map(({title}) => title);
  }

  readPhotos({photos}: Document) {
    return readPhotos(this.storage, photos);
  }

  getPhotosByTitle() {
    return getPhotosByTitle(this.storage);
  }

  /** Returns and clears the request log, as in `GET /files`. */
  takeRoutes() {
    return this.services.httpClient.requests
      .splice(0)
      .map(
        ({method, url}) =>
          `${method} ${new URL(url).pathname.replace(/\/[\w-]{36}$/, '')}`,
      );
  }
}

export function launchPhone(
  server: TestServer,
  options?: {useArgon2: boolean},
) {
  return new Phone(server, options).launch();
}

export async function launchSignedInPhone(
  server: TestServer,
  subject?: string,
) {
  return (await launchPhone(server)).signIn(subject);
}

/** Two phones of one account that both hold `document`, titled "original". */
export async function launchPhonePair(server: TestServer) {
  const first = await launchSignedInPhone(server);
  const document = await first.addDocument({
    title: 'original',
    photos: buildImages('original photo'),
  });
  const second = await launchSignedInPhone(server);
  return {first, second, document};
}
