import type {JSX} from 'react';
import {createRoot} from 'react-dom/client';
import type {ConfirmOptions, DialogService} from '../../../services/dialogs';

type DialogOptions = Omit<ConfirmOptions, 'cancelLabel'> & {
  cancelLabel?: string;
};

interface AlertProps extends DialogOptions {
  onClose(isConfirmed: boolean): void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}

function Alert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: AlertProps): JSX.Element {
  return (
    <dialog
      ref={openDialog}
      className="alert"
      role="alertdialog"
      aria-label={title}
      onClose={() => onClose(false)}>
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      <button
        className={isDestructive ? 'destructive' : undefined}
        onClick={() => onClose(true)}>
        {confirmLabel}
      </button>
      {cancelLabel && (
        <button onClick={() => onClose(false)}>{cancelLabel}</button>
      )}
    </dialog>
  );
}

function showDialog(options: DialogOptions): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise(resolve => {
    const close = (isConfirmed: boolean): void => {
      root.unmount();
      container.remove();
      resolve(isConfirmed);
    };
    root.render(<Alert {...options} onClose={close} />);
  });
}

export const browserDialogs: DialogService = {
  async alert(options) {
    await showDialog(options);
  },
  confirm: showDialog,
};
