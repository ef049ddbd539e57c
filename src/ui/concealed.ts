import { createContext } from 'react';

/** True while the journal is hidden. Sheets draw in a window of their own, so they must ask. */
export const Concealed = createContext(false);
