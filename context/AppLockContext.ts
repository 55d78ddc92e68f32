import { createContext } from 'react';

/** Whether app lock is covering the screens. */
export const AppLockContext = createContext(false);
