import { createContext } from 'react';

/** Holds the formatted time of day. */
export const TimeOfDayContext = createContext('');
