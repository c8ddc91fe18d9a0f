export interface AlertOptions {
  title: string;
  message?: string;
  confirmLabel: string;
}

export interface ConfirmOptions extends AlertOptions {
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves when the user closes it. */
  alert(options: AlertOptions): Promise<void>;
  /** Resolves false when cancelled or dismissed. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}
