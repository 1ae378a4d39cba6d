import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Store } from '@/src/core/application/Store';

import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Toasts and confirmations. `ToastHost` and `ConfirmationHost` draw them. */
class Feedback {
  readonly toasts = new Store<(Toast & { id: number })[]>([]);
  /** A notice that stays until its owner clears it. It positions itself, and is drawn with the toasts. */
  readonly pinnedNotice = new Store<ReactNode>(null);
  /** Mounted toast hosts in stacking order. Only the last one draws, so a sheet never hides a toast. */
  readonly toastHostIds = new Store<string[]>([]);
  readonly confirmation = new Store<(Confirmation & { resolve(isConfirmed: boolean): void }) | null>(null);
  private lastToastId = 0;

  showToast = (toast: Toast): void => {
    this.lastToastId += 1;
    const id = this.lastToastId;
    // A repeated notice replaces its twin. Toasts with an action stack, so that each can be undone.
    const retained = this.toasts
      .getState()
      .filter(({ action, message }) => action || message !== toast.message);
    this.toasts.setState([...retained, { ...toast, id }]);
    AccessibilityInfo.announceForAccessibility(toast.message);
    setTimeout(() => this.dismissToast(id), TOAST_DURATION_MS);
  };

  dismissToast = (id: number): void => {
    this.toasts.setState(this.toasts.getState().filter((toast) => toast.id !== id));
  };

  /** Resolves to false when the user cancels or another confirmation replaces this one. */
  requestConfirmation = (confirmation: Confirmation): Promise<boolean> => {
    this.confirmation.getState()?.resolve(false);
    return new Promise((resolve) => this.confirmation.setState({ ...confirmation, resolve }));
  };

  answerConfirmation = (isConfirmed: boolean): void => {
    this.confirmation.getState()?.resolve(isConfirmed);
    this.confirmation.setState(null);
  };
}

const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackProvider');

export { useFeedback };

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const [feedback] = useState(() => new Feedback());
  return <FeedbackContext value={feedback}>{children}</FeedbackContext>;
}
