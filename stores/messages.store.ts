import { createStore } from 'zustand/vanilla';

const TOAST_MS = 5000;
const OFFER_MS = 10_000;

export interface Toast {
  text: string;
  /** The project that it is about. It is not shown over any other. */
  projectId?: string;
  isAboutEdit?: boolean;
  undo?(): void;
  /** A next step to take or leave, for which the toast stays longer. */
  offer?: { label: string; accept(): void };
}

interface MessagesState {
  toast: Toast | null;
  say(text: string, details?: Omit<Toast, 'text'>): void;
  dismiss(): void;
}

export function createMessagesStore() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<MessagesState>((set, get) => ({
    toast: null,

    say(text, details) {
      clearTimeout(timer);
      timer = setTimeout(get().dismiss, details?.offer ? OFFER_MS : TOAST_MS);
      set({ toast: { text, ...details } });
    },

    dismiss() {
      clearTimeout(timer);
      set({ toast: null });
    },
  }));
}
