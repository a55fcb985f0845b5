/** Joins the parts that have a value: "Transport · North-A". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[^!-/:-@[-`{-~]/.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}
