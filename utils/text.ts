/** Joins the parts that have a value: "Transport · North-A". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const MAX_SHORT_NAME_LENGTH = 40;

/** Shortens a name that is followed by another part, so that a line limit does not hide that part. */
export function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return name;
  return `${characters
    .slice(0, MAX_SHORT_NAME_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[^!-/:-@[-`{-~]/.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}
