import {
  deleteRecord,
  saveRecord,
  selectUnreadableCount,
} from '../../store/records';
import {buildDocument} from '../support/builders';
import {type RenderedApp, renderApp} from '../support/renderApp';

function getRemindedIds({services}: RenderedApp) {
  const scheduled = services.notifications.getScheduled();
  return [...new Set(scheduled.map(({documentId}) => documentId))];
}

/** Both documents have reminders, and then the first one's entry is damaged. */
async function restartWithUnreadableDocument() {
  const app = await renderApp({
    records: [
      buildDocument({expiryDate: '2027-06-01'}),
      buildDocument({expiryDate: '2027-09-01'}),
    ],
  });
  const [unreadable, readable] = app.records;
  await app.stopApp();
  app.services.keyValueStorage.entries.set(`document:${unreadable.id}`, '{');
  await app.restartApp();
  return {app, unreadable, readable};
}

it('keeps the reminders of an unreadable document', async () => {
  const {app, unreadable, readable} = await restartWithUnreadableDocument();

  expect(getRemindedIds(app)).toEqual([unreadable.id, readable.id]);
});

it('cancels the reminders of a deleted document while another is unreadable', async () => {
  const {app, unreadable, readable} = await restartWithUnreadableDocument();

  await app.run(() => app.store.dispatch(deleteRecord(readable)));

  expect(getRemindedIds(app)).toEqual([unreadable.id]);
});

it('stops counting a document as unreadable once it is replaced', async () => {
  const {app, unreadable} = await restartWithUnreadableDocument();

  await app.run(() => app.store.dispatch(saveRecord(unreadable)));

  expect(selectUnreadableCount(app.store.getState())).toBe(0);
});
