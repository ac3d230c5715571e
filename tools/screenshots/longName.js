/** A name of MAX_NAME_LENGTH characters. */
export const LONG_NAME = 'Alexandra Featherstonehaugh-Cholmondeley';
