const KILOMETRES_PER_MILE = 1.609344;

/** Converts speedKmh to speedUnit ('kmh' or 'mph'). A null speed stays null. */
export function convertSpeed(speedKmh, speedUnit) {
  if (speedKmh === null) return null;
  return speedUnit === 'mph' ? speedKmh / KILOMETRES_PER_MILE : speedKmh;
}
