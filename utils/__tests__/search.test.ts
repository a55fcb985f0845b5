// The server's search runs the same cases.
import searchCases from '@/server/tests/fixtures/search_cases.json';

import { createSearchMatcher, joinSearchText } from '../search';

test.each(searchCases)('"$query" in "$name" matches: $isMatch', ({ name, phone, query, isMatch }) => {
  expect(createSearchMatcher(query)(joinSearchText([name], phone))).toBe(isMatch);
});
