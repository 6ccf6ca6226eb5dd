import { formatTime } from '../../src/utils/formatTime';

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [104, '1:44'],
  [3599, '59:59'],
  [3661, '1:01:01'],
])('%d seconds reads "%s"', (timeSec, expected) => {
  expect(formatTime(timeSec)).toBe(expected);
});
