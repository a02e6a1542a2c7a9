const HONORIFIC_PREFIX = /^(dr|miss|mrs|ms|mx|prof)\.? /i;
const INITIALS = /^(\p{L}\.)+$|^\p{L}$/u;

/** The first word of `displayName` after any honorific, or all of `displayName` if that word is an initial. */
export function getFirstName(displayName: string): string {
  const [firstWord] = displayName.replace(HONORIFIC_PREFIX, '').split(/[ ,]/);
  return firstWord && !INITIALS.test(firstWord) ? firstWord : displayName;
}
