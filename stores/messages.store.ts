import { createStore } from 'zustand/vanilla';

const TOAST_MS = 5000;

interface MessagesState {
  toast: { text: string; undo?: () => void } | null;
  say(text: string, undo?: () => void): void;
  dismiss(): void;
}

export function createMessagesStore() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<MessagesState>((set, get) => ({
    toast: null,

    say(text, undo) {
      clearTimeout(timer);
      timer = setTimeout(get().dismiss, TOAST_MS);
      set({ toast: { text, undo } });
    },

    dismiss() {
      clearTimeout(timer);
      set({ toast: null });
    },
  }));
}
