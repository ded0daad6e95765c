export interface ConfirmOptions {
  title: string;
  /** For a destructive action, names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface OverlayControls {
  /** Resolves to false on cancel, a backdrop press, Android's back button or a newer request. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Replaces the visible toast. */
  showToast: (options: ToastOptions) => void;
}
