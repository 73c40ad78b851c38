import { union } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface MessageState {
  /** Texts for the snackbar, oldest first. */
  messages: string[];
  showMessage: (message: string) => void;
  dismissMessage: () => void;
}

export function createMessageStore(): StoreApi<MessageState> {
  return createStore((set) => ({
    messages: [],
    showMessage: (message) => set(({ messages }) => ({ messages: union(messages, [message]) })),
    dismissMessage: () => set(({ messages }) => ({ messages: messages.slice(1) })),
  }));
}
