import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NoticeAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface Notice {
  /** Differs between two notices with the same message. */
  readonly id: number;
  readonly kind: 'error' | 'info';
  readonly message: string;
  readonly action?: NoticeAction;
}

export interface NoticeState {
  readonly notice: Notice | null;
  showError(message: string, action?: NoticeAction): void;
  showInfo(message: string, action?: NoticeAction): void;
  dismissNotice(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  let nextId = 0;
  return createStore<NoticeState>((set) => ({
    notice: null,
    showError: (message, action) =>
      set({ notice: { id: nextId++, kind: 'error', message, action } }),
    showInfo: (message, action) => set({ notice: { id: nextId++, kind: 'info', message, action } }),
    dismissNotice: () => set({ notice: null }),
  }));
}
