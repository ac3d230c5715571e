/** Returns the same key for names that differ only in case or in how an accent is encoded. */
export function getNameKey(name) {
  return name.normalize().toLowerCase();
}
