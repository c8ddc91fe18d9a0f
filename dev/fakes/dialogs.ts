import type {ConfirmOptions, DialogService} from '../../services/dialogs';
import type {Unsubscribe} from '../../services/subscription';
import {createEmitter} from '../../services/emitter';

/** An alert has no `cancelLabel`. */
export type PendingDialog = Omit<ConfirmOptions, 'cancelLabel'> & {
  cancelLabel?: string;
};

export interface FakeDialogService extends DialogService {
  /** The oldest unanswered dialog. */
  getPending(): PendingDialog | null;
  /** Presses the pending dialog's button that has this label. */
  answer(buttonLabel: string): void;
  addListener(listener: () => void): Unsubscribe;
}

export function createFakeDialogService(): FakeDialogService {
  const emitter = createEmitter();
  const queue: {dialog: PendingDialog; resolve(result: boolean): void}[] = [];

  function showDialog(dialog: PendingDialog): Promise<boolean> {
    return new Promise(resolve => {
      queue.push({dialog, resolve});
      emitter.emit();
    });
  }

  return {
    addListener: emitter.addListener,
    getPending: () => queue[0]?.dialog ?? null,
    answer(buttonLabel) {
      if (queue.length === 0) {
        throw new Error(`No pending dialog for buttonLabel "${buttonLabel}"`);
      }
      const {dialog, resolve} = queue[0];
      if (![dialog.confirmLabel, dialog.cancelLabel].includes(buttonLabel)) {
        throw new Error(
          `No buttonLabel "${buttonLabel}" in ${JSON.stringify(dialog)}`,
        );
      }
      queue.shift();
      resolve(buttonLabel === dialog.confirmLabel);
      emitter.emit();
    },
    async alert(options) {
      await showDialog(options);
    },
    confirm: showDialog,
  };
}
