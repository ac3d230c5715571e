/** A letter or digit with its combining marks. No part of an emoji sequence matches alone. */
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the initials of the first two words of name that have a letter or digit, or ''. */
export function getInitials(name) {
  return name.split(/\s+/)
    .flatMap((word) => word.match(INITIAL_PATTERN) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
