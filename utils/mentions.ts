/** A mention is "@" and a user's display name in the text, together with that user's id in `mentions`. */
import type { Activity, Customer, Lead, Opportunity, Territory, User } from '@/services/api/types';

import { computeScope } from './scope';
import { normalizeText } from './search';

const MENTION_QUERY = /(?:^|[^\w@.])@((?:[^\s@][^@\n]{0,40})?)$/;
// Only scripts that put spaces between words can tell a name from the start of a longer word.
const WORD_CHARACTER = '[A-Za-z0-9À-ɏ]';

type NamedUser = Pick<User, 'id' | 'displayName'>;

export interface TextSegment {
  text: string;
  /** The display name that this segment mentions. */
  mentionedName?: string;
}

/** The text from "@" up to the caret. */
export interface MentionQuery {
  startIndex: number;
  endIndex: number;
  text: string;
}

export interface ActivityParents {
  customer?: Customer;
  lead?: Lead;
  opportunity?: Opportunity;
}

/** The active users who can read `activity`. A parent that is missing from `parents` adds none. */
export function findActivityReaders(
  activity: Activity,
  { customer, lead, opportunity }: ActivityParents,
  users: User[],
  territories: Territory[],
): User[] {
  const ownerIds = [activity, customer, lead, opportunity].flatMap((record) => record?.ownerId ?? []);
  return users.filter((user) => {
    if (!user.active) return false;
    const { teamIds, territoryIds } = computeScope(user, territories, users);
    return ownerIds.some((id) => teamIds.has(id)) || territoryIds.has(customer?.territoryId ?? '');
  });
}

/** The index after an edit. It is derived from the texts, because selection events arrive in no fixed order. */
export function findCaretIndex(previousText: string, text: string): number {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === text[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return text.length - suffixLength;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const queryText = MENTION_QUERY.exec(text.slice(0, caretIndex))?.[1];
  if (queryText === undefined) return null;
  return { startIndex: caretIndex - queryText.length - 1, endIndex: caretIndex, text: queryText };
}

/** The users with a word in their name that starts with `queryText`. */
export function filterUsersByName<Item extends NamedUser>(users: Item[], queryText: string): Item[] {
  const prefix = ` ${normalizeText(queryText)}${/\s$/.test(queryText) ? ' ' : ''}`;
  return users.filter((user) => ` ${normalizeText(user.displayName)}`.includes(prefix));
}

export function insertMention(text: string, query: MentionQuery, user: NamedUser): string {
  const textAfter = text.slice(query.endIndex).replace(/^ /, '');
  return `${text.slice(0, query.startIndex)}@${user.displayName} ${textAfter}`;
}

export function splitMentions(text: string, users: NamedUser[]): TextSegment[] {
  if (users.length === 0) return [{ text }];
  const namePatterns = users
    .map((user) => user.displayName)
    .sort((first, second) => second.length - first.length)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  // `split` puts each captured name at an odd index.
  return text
    .split(new RegExp(`@(${namePatterns.join('|')})(?!${WORD_CHARACTER})`))
    .map((part, index) => (index % 2 === 1 ? { text: `@${part}`, mentionedName: part } : { text: part }))
    .filter((segment) => segment.text !== '');
}

/** A name that several users share mentions only those of them in `pickedIds`. */
export function findMentionedIds(text: string, users: NamedUser[], pickedIds: string[]): string[] {
  const names = new Set(splitMentions(text, users).map((segment) => segment.mentionedName));
  const namedUsers = users.filter((user) => names.has(user.displayName));
  const hasUniqueName = (user: NamedUser) =>
    namedUsers.every((other) => other.id === user.id || other.displayName !== user.displayName);
  return namedUsers.filter((user) => pickedIds.includes(user.id) || hasUniqueName(user)).map(({ id }) => id);
}
