import {
  filterUsersByName,
  findCaretIndex,
  findMentionedIds,
  findMentionQuery,
  insertMention,
  splitMentions,
} from '../mentions';

const MAYA = { id: 'maya', displayName: 'Maya Chen' };
const MAYA_LEE = { id: 'maya-lee', displayName: 'Maya Chen Lee' };
const JOSE = { id: 'jose', displayName: 'José Muñoz (Jr.)' };
const WEI = { id: 'wei', displayName: '王伟' };

test.each([
  ['@', ''],
  ['Ask @ma', 'ma'],
  ['Ask (@Maya Ch', 'Maya Ch'],
  ['请问@王', '王'],
  ['mail ines@borealis', undefined],
  ['meet @ noon', undefined],
  ['@Maya\nnext line', undefined],
])('the mention query at the end of %j is %j', (text, expectedText) => {
  expect(findMentionQuery(text, text.length)?.text).toBe(expectedText);
});

test.each([
  ['Ask  today', 'Ask @ today', 5],
  ['Ask @ma today', 'Ask @m today', 6],
  ['@An', '@Ann', 4],
])('the caret after the edit from %j to %j is at %d', (previousText, text, expectedIndex) => {
  expect(findCaretIndex(previousText, text)).toBe(expectedIndex);
});

test('a query matches the start of any word, without case or accents', () => {
  expect(filterUsersByName([MAYA, JOSE], 'MUN')).toEqual([JOSE]);
  expect(filterUsersByName([MAYA, JOSE], 'aya')).toEqual([]);
});

test('a complete name and a space match only a longer name', () => {
  expect(filterUsersByName([MAYA, MAYA_LEE], 'Maya Chen ')).toEqual([MAYA_LEE]);
});

test('a mention is inserted in the middle of the text', () => {
  const query = { startIndex: 4, endIndex: 7, text: 'ma' };

  expect(insertMention('Ask @ma today', query, MAYA)).toBe('Ask @Maya Chen today');
});

test('the segments mark each mention and keep all of the text', () => {
  expect(splitMentions('Hi @José Muñoz (Jr.), see this', [JOSE])).toEqual([
    { text: 'Hi ' },
    { text: '@José Muñoz (Jr.)', mentionedName: JOSE.displayName },
    { text: ', see this' },
  ]);
});

test.each([
  ['@Maya Chen Lee hello', ['maya-lee']],
  ['@Maya Chen, hello', ['maya']],
  ['@Maya Cheney hello', []],
  ['@王伟请看', ['wei']],
])('%j mentions %j', (text, expectedIds) => {
  expect(findMentionedIds(text, [MAYA, MAYA_LEE, WEI], [])).toEqual(expectedIds);
});

test('a picked user whose name was deleted is not mentioned', () => {
  expect(findMentionedIds('hello', [MAYA], [MAYA.id])).toEqual([]);
});

test('a shared name mentions only the picked user', () => {
  const namesake = { id: 'namesake', displayName: MAYA.displayName };

  expect(findMentionedIds('@Maya Chen hello', [MAYA, namesake], [namesake.id])).toEqual([namesake.id]);
});
