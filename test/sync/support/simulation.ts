import type {Document} from '../../../domain/documents/document';
import type {PhotoDraft} from '../../../domain/photos/photo';
import type {RecordChange} from '../../../persistence/EntryStore';
import {buildDocument} from '../../support/builders';
import type {TestServer} from '../../support/server';
import {buildImages} from '../../support/storage';
import type {Operation} from './operations';
import {launchSignedInPhone, type Phone} from './phone';
import {
  type Interceptor,
  interceptRequests,
  loseRequest,
  loseResponse,
  runBeforeRequest,
} from './transport';

const SUBJECTS = ['first-account', 'second-account'];

/** A tombstone has no title. */
interface Version {
  updatedAt: number;
  title: string | null;
}

/** A document's `notes` list the contents that its photos must have. */
function getExpectedPhotos({notes}: Document): string[] {
  return JSON.parse(notes);
}

/**
 * Three phones that are offline except during an operation, and a log of every
 * version that they wrote.
 */
export class Simulation {
  private readonly phones: Phone[] = [];
  private readonly openForms = new Map<Phone, Document>();
  private readonly versionsById = new Map<string, Version[]>();
  private readonly uploadedKeys = new Set<string>();
  /** Versions that sync dropped although no server had received their photos. */
  readonly discardedTitles: string[] = [];
  private restoreBackup: (() => Promise<void>) | null = null;
  private writeCount = 0;

  constructor(private readonly server: TestServer) {}

  async start() {
    while (this.phones.length < 3) {
      const phone = await launchSignedInPhone(this.server, SUBJECTS[0]);
      this.phones.push(phone);
      phone.disconnect();
      await this.observeWrites(phone);
      interceptRequests(phone, 'PUT /files', async (config, send) => {
        const response = await send();
        this.uploadedKeys.add(config.url!.replace('/files/', ''));
        return response;
      });
    }
  }

  async apply(operation: Operation) {
    const phone = this.phones[operation.phoneIndex];
    switch (operation.type) {
      case 'add':
        return this.save(phone, buildDocument({notes: '[]'}), 0, 1);
      case 'edit':
      case 'replacePhoto':
      case 'addPhoto':
      case 'remove':
      case 'openForm':
        return this.changeDocument(phone, operation.type, operation.choice);
      case 'saveForm':
        return this.saveForm(phone);
      case 'skewClock':
        return phone.services.clock.advance(operation.skewMs);
      case 'restart':
        this.openForms.delete(phone);
        await phone.restart();
        return this.observeWrites(phone);
      case 'sync':
        return this.runOnline(phone, operation, () => phone.sync());
      case 'switchAccount':
        return this.runOnline(phone, operation, async () => {
          await phone.engine.signOut();
          await phone.beginSignIn(SUBJECTS[operation.choice % 2]);
        });
      case 'backUpServer':
        this.restoreBackup = await this.server.createBackup();
        return;
      case 'restoreServer':
        return this.restoreBackup?.();
      case 'cleanUpServer':
        return this.server.deleteUnreferencedFiles();
    }
  }

  /** Brings every phone into one account, without further faults. */
  async settle() {
    for (const phone of this.phones) {
      await phone.reconnect();
      const isElsewhere =
        phone.state.accountStep === 'signedOut' ||
        phone.services.appleSignIn.subject !== SUBJECTS[0];
      if (isElsewhere) {
        await phone.beginSignIn(SUBJECTS[0]);
      }
      await phone.completeAccountSteps();
      // A phone at a passphrase step meets its 401 only when the user answers.
      if (phone.state.accountStep === 'sessionExpired') {
        await phone.completeAccountSteps();
      }
    }
    for (const phone of [...this.phones, ...this.phones]) {
      await phone.sync();
    }
  }

  async getPhoneStates() {
    const states = [];
    for (const phone of this.phones) {
      const documents: Record<string, object> = {};
      for (const document of await phone.getDocuments()) {
        const photos = await phone.readPhotos(document);
        documents[document.id] = {title: document.title, photos};
      }
      states.push({status: phone.state.status, documents});
    }
    return states;
  }

  /** The last writer's versions. The first phone decides only among ties. */
  async getExpectedState() {
    const actual = await this.phones[0].getDocuments();
    const documents: Record<string, object> = {};
    for (const [id, versions] of this.versionsById) {
      const latestTime = Math.max(...versions.map(item => item.updatedAt));
      const latestTitles = versions
        .filter(item => item.updatedAt === latestTime)
        .map(item => item.title);
      const document = actual.find(item => item.id === id);
      if (!latestTitles.includes(document?.title ?? null)) {
        documents[id] = {latestTitles};
      } else if (document) {
        const photos = getExpectedPhotos(document);
        documents[id] = {title: document.title, photos};
      }
    }
    return {status: 'upToDate', documents};
  }

  private logVersion(id: string, version: Version) {
    this.versionsById.set(id, [...(this.versionsById.get(id) ?? []), version]);
  }

  /** Logs conflict copies, and versions that needed one and got none. */
  private async observeWrites(phone: Phone) {
    const held = new Map(
      (await phone.getDocuments()).map(document => [document.id, document]),
    );
    phone.storage.records.addListener((change: RecordChange) => {
      const saved = change.saved as Document[];
      for (const {id} of [...saved, ...change.removed]) {
        const previous = held.get(id);
        held.delete(id);
        const isDiscarded =
          change.origin === 'remote' &&
          previous?.photos.some(
            photo =>
              !this.uploadedKeys.has(photo.remoteKey) &&
              !saved.some(item =>
                item.photos.some(({key}) => key === photo.key),
              ),
          );
        if (isDiscarded) {
          this.discardedTitles.push(previous!.title);
        }
      }
      for (const document of saved) {
        held.set(document.id, document);
        if (change.origin === 'local' || !this.versionsById.has(document.id)) {
          this.logVersion(document.id, document);
        }
      }
    });
  }

  private async save(
    phone: Phone,
    document: Document,
    droppedCount: number,
    addedCount: number,
  ) {
    this.writeCount += 1;
    const title = `version ${String(this.writeCount).padStart(3, '0')}`;
    const added = addedCount > 0 ? [`photo of ${title}`] : [];
    const photos: PhotoDraft[] = [
      ...document.photos.slice(droppedCount),
      ...buildImages(...added),
    ];
    const notes = JSON.stringify([
      ...getExpectedPhotos(document).slice(droppedCount),
      ...added,
    ]);
    await phone.storage.records.save({...document, title, notes, photos});
  }

  private async saveForm(phone: Phone) {
    const document = this.openForms.get(phone);
    this.openForms.delete(phone);
    if (document) {
      await this.save(phone, document, 0, 0);
    }
  }

  private async changeDocument(phone: Phone, type: string, choice: number) {
    this.openForms.delete(phone);
    const documents = await phone.getDocuments();
    const document = documents[choice % documents.length];
    if (!document) {
      return;
    }
    if (type === 'remove') {
      await phone.storage.records.remove(document);
      const [{updatedAt}] = await phone.storage.syncQueue.readEntries([
        document,
      ]);
      return this.logVersion(document.id, {updatedAt, title: null});
    }
    const photos = await phone.readPhotos(document);
    if (photos.some(content => !content.startsWith('photo of'))) {
      return this.save(phone, document, photos.length, 1);
    }
    if (type === 'openForm') {
      this.openForms.set(phone, document);
      return;
    }
    const droppedCount = type === 'replacePhoto' ? 1 : 0;
    return this.save(phone, document, droppedCount, type === 'edit' ? 0 : 1);
  }

  private createFault(phone: Phone, {fault, choice}: Operation): Interceptor {
    const otherPhone = this.phones[(this.phones.indexOf(phone) + 1) % 3];
    const interceptors: Record<Operation['fault'], Interceptor> = {
      none: (_config, send) => send(),
      loseRequest,
      loseResponse,
      loseConnection: (config, send) => {
        phone.disconnect();
        return loseResponse(config, send);
      },
      editMeanwhile: runBeforeRequest(() =>
        this.changeDocument(phone, 'replacePhoto', choice),
      ),
      syncOtherMeanwhile: runBeforeRequest(async () => {
        await otherPhone.reconnect();
        otherPhone.disconnect();
      }),
    };
    return interceptors[fault];
  }

  private async runOnline(
    phone: Phone,
    operation: Operation,
    action: () => Promise<unknown>,
  ) {
    const fault = this.createFault(phone, operation);
    let requestIndex = -1;
    const removeFault = interceptRequests(phone, '', (config, send) => {
      requestIndex += 1;
      return requestIndex === operation.requestIndex
        ? fault(config, send)
        : send();
    });
    phone.services.network.setAirplaneMode(false);
    await action();
    await phone.completeAccountSteps();
    removeFault();
    phone.disconnect();
    // Offline, this only waits for a sync that is still in flight.
    await phone.sync();
  }
}
