import { createContext } from 'react';

/** Holds the function that a control calls with its action. */
export const TapContext = createContext(null);
