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
  /** Removes the notice with `message`, if there is one, because it no longer applies. */
  withdrawNotice(message: string): void;
}

export type NoticeStore = StoreApi<NoticeState>;

/** A new notice replaces the current one, but one that offers an action returns afterwards. */
export function createNoticeStore(): NoticeStore {
  let nextId = 0;
  /** Newest first. */
  let stack: readonly Notice[] = [];

  return createStore<NoticeState>((set) => {
    function replaceStack(notices: readonly Notice[]): void {
      stack = notices;
      set({ notice: notices[0] ?? null });
    }

    function pushNotice(notice: Omit<Notice, 'id'>): void {
      const retained = stack.filter(({ action, message }) => action && message !== notice.message);
      replaceStack([{ id: nextId++, ...notice }, ...retained]);
    }

    return {
      notice: null,
      showError: (message, action) => pushNotice({ kind: 'error', message, action }),
      showInfo: (message, action) => pushNotice({ kind: 'info', message, action }),
      dismissNotice: () => replaceStack(stack.slice(1)),
      withdrawNotice: (message) => replaceStack(stack.filter((other) => other.message !== message)),
    };
  });
}
