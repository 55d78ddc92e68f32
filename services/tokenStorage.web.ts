const KEY = 'kurinji.tokens';

// Session storage, so that closing the tab on a shared computer signs out.
export const tokenStorage = {
  read: (): Promise<string | null> => Promise.resolve(sessionStorage.getItem(KEY)),
  write: (value: string): Promise<void> => Promise.resolve(sessionStorage.setItem(KEY, value)),
  clear: (): Promise<void> => Promise.resolve(sessionStorage.removeItem(KEY)),
};
