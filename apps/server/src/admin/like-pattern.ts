/** Returns a LIKE pattern that matches any text containing `search`, with its wildcards taken literally. */
export function toContainsPattern(search: string): string {
  return `%${search.replace(/[\\%_]/g, '\\$&')}%`;
}
