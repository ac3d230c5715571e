import { createRequiredContext } from './createRequiredContext.js';

/** The value is the result of useDataTaskState. */
export const [DataTaskContext, useDataTask] = createRequiredContext('DataTaskProvider');
