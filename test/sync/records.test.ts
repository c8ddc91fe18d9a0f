import {RECORD_KINDS} from '../../domain/records';
import {
  buildDayReport,
  buildDocument,
  buildGround,
  buildHunt,
} from '../support/builders';
import {setUpServer} from '../support/server';
import {buildImages} from '../support/storage';
import {
  launchPhone,
  launchPhonePair,
  launchSignedInPhone,
  type Phone,
} from './support/phone';
import {
  interceptRequests,
  loseRequest,
  loseResponse,
  runBeforeRequest,
} from './support/transport';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = setUpServer();

function loadAllKinds({storage}: Phone) {
  return Promise.all(RECORD_KINDS.map(kind => storage.records.load(kind)));
}

describe('replication', () => {
  it('restores every kind of record on a new phone', async () => {
    const first = await launchPhone(server);
    for (const draft of [
      buildDocument({photos: buildImages('front')}),
      buildHunt(),
      buildDayReport({photos: buildImages('boar')}),
      buildGround(),
    ]) {
      await first.storage.records.save(draft);
    }
    await first.signIn();

    const second = await launchSignedInPhone(server);

    expect(await loadAllKinds(second)).toEqual(await loadAllKinds(first));
  });

  it('makes restored photos readable offline', async () => {
    const {second} = await launchPhonePair(server);

    second.disconnect();

    expect(await second.getPhotosByTitle()).toEqual({
      original: ['original photo'],
    });
  });

  it('propagates a deletion', async () => {
    const {first, second, document} = await launchPhonePair(server);
    await first.removeDocument(document);

    await second.sync();

    expect(await second.getTitles()).toEqual([]);
  });

  it('tells listeners about a pulled record, but not about its own echo', async () => {
    const {first, second, document} = await launchPhonePair(server);
    await first.addDocument({title: 'own'});
    const edited = await second.editDocument(document, {title: 'edited'});
    const listener = jest.fn();
    first.storage.records.addListener(listener);

    await first.sync();

    expect(listener.mock.calls).toEqual([
      [{saved: [edited], removed: [], origin: 'remote'}],
    ]);
  });

  it('propagates later edits after a phone wrote with its clock a year ahead', async () => {
    const {first, second, document} = await launchPhonePair(server);
    first.services.clock.advance(365 * DAY_MS);
    await first.editDocument(document, {title: 'from next year'});
    await second.sync();
    await second.editDocument(document, {title: 'later edit'});

    await first.sync();

    expect(await first.getTitles()).toEqual(['later edit']);
  });

  it('delivers a week-old offline edit to an up-to-date phone', async () => {
    const {first, second, document} = await launchPhonePair(server);
    first.disconnect();
    await first.editDocument(document, {title: 'week-old edit'});
    second.services.clock.advance(7 * DAY_MS);
    await second.addDocument({title: 'recent'});
    await second.sync();
    await first.reconnect();

    await second.sync();

    expect(await second.getTitles()).toEqual(['recent', 'week-old edit']);
  });

  it('keeps an edit made during a push queued', async () => {
    const {first, document} = await launchPhonePair(server);
    const editDuringPush = runBeforeRequest(async () => {
      await first.storage.records.save({...document, title: 'during push'});
      first.disconnect();
    });
    interceptRequests(first, 'POST /sync/push', editDuringPush, 1);

    await first.editDocument(document, {title: 'before push'});
    await first.sync();

    expect(first.state.pendingCount).toBe(1);
  });

  it.each([
    ['request', loseRequest],
    ['response', loseResponse],
  ])('delivers a record once after a lost push %s', async (_, interceptor) => {
    const {first, second} = await launchPhonePair(server);
    interceptRequests(first, 'POST /sync/push', interceptor, 1);
    await first.addDocument({title: 'added', photos: buildImages('scan')});
    await first.restart();

    await second.sync();

    expect(await second.getPhotosByTitle()).toEqual({
      added: ['scan'],
      original: ['original photo'],
    });
  });
});

describe('conflicts', () => {
  /** `first` edits offline, and `second` edits online `delayMs` later. */
  async function editOnBothPhones(firstChanges: object, delayMs: number) {
    const {first, second, document} = await launchPhonePair(server);
    first.disconnect();
    first.services.clock.advance(DAY_MS);
    second.services.clock.advance(DAY_MS + delayMs);
    await first.editDocument(document, {title: 'first', ...firstChanges});
    await second.editDocument(document, {title: 'second'});
    return {first, second, document};
  }

  it.each([
    ['the later offline edit', -1, 'first'],
    ['the later online edit', 1, 'second'],
    ["the server's copy on a tie", 0, 'second'],
  ])('keeps %s', async (_, delayMs, expectedTitle) => {
    const {first, second} = await editOnBothPhones({}, delayMs);

    await first.reconnect();
    await second.sync();

    expect([await first.getTitles(), await second.getTitles()]).toEqual([
      [expectedTitle],
      [expectedTitle],
    ]);
  });

  it('keeps a losing version with a new photo under a new id', async () => {
    const {first, second} = await editOnBothPhones(
      {photos: buildImages('new photo')},
      1,
    );

    await first.reconnect();
    await second.sync();

    expect(await second.getPhotosByTitle()).toEqual({
      first: ['new photo'],
      second: ['original photo'],
    });
  });

  it('keeps a new photo whose record loses between its upload and its push', async () => {
    const {first, second, document} = await launchPhonePair(server);
    second.services.clock.advance(DAY_MS);
    const editElsewhere = runBeforeRequest(() =>
      second.editDocument(document, {title: 'second'}),
    );
    interceptRequests(first, 'POST /sync/push', editElsewhere, 1);

    await first.editDocument(document, {
      title: 'first',
      photos: buildImages('new photo'),
    });

    expect(await first.getPhotosByTitle()).toEqual({
      first: ['new photo'],
      second: ['original photo'],
    });
  });

  it("keeps the winner's photo when the conflict copy is deleted", async () => {
    const {first, second, document} = await launchPhonePair(server);
    first.disconnect();
    await first.editDocument(document, {
      title: 'copy',
      photos: [...document.photos, ...buildImages('back')],
    });
    await second.editDocument(document, {title: 'winner'});
    await first.reconnect();
    first.disconnect();

    await first.removeDocument((await first.getDocuments())[0]);

    expect(await first.getPhotosByTitle()).toEqual({
      winner: ['original photo'],
    });
  });

  it('keeps the photo of a form that was open while sync replaced it', async () => {
    const {first, second, document} = await launchPhonePair(server);
    await second.editDocument(document, {photos: buildImages('replacement')});
    await first.sync();
    await first.storage.removeUnreferencedPhotos();
    await server.deleteUnreferencedFiles();

    await first.editDocument(document, {title: 'from the form'});
    await second.sync();

    expect(await second.getPhotosByTitle()).toEqual({
      'from the form': ['original photo'],
    });
  });
});

describe('a server restored from a backup', () => {
  it('receives the newer records and photos again', async () => {
    const {first, document} = await launchPhonePair(server);
    const restoreBackup = await server.createBackup();
    await first.editDocument(document, {photos: buildImages('replacement')});
    await first.addDocument({title: 'added', photos: buildImages('scan')});
    await restoreBackup();

    await first.sync();

    const third = await launchSignedInPhone(server);
    expect(await third.getPhotosByTitle()).toEqual({
      added: ['scan'],
      original: ['replacement'],
    });
  });

  it('does not revive a deleted record', async () => {
    const {first, second, document} = await launchPhonePair(server);
    const restoreBackup = await server.createBackup();
    await first.removeDocument(document);
    await restoreBackup();

    await first.sync();
    await second.sync();

    expect([await first.getTitles(), await second.getTitles()]).toEqual([
      [],
      [],
    ]);
  });

  it('asks for a new passphrase when the backup predates the key', async () => {
    const phone = await launchPhone(server);
    await phone.beginSignIn();
    const restoreBackup = await server.createBackup();
    await phone.completeAccountSteps();
    await restoreBackup();

    await phone.sync();

    expect(phone.state.accountStep).toBe('createPassphrase');
  });
});
