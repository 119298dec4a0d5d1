import { day } from '@/test/support/builders';
import { createDateText } from '@/utils/dateText';

test.each([
  ['fa-IR', '6 مه 2027'],
  ['th-TH', '6 พ.ค. 2027'],
  ['en-GB-u-ca-buddhist-fw-mon', '6 May 2027'],
])("%s writes dates in the chart's calendar", (locale, text) => {
  expect(createDateText(locale).withYear(day('2027-05-06'))).toBe(text);
});
