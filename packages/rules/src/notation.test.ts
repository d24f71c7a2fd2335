import { expect, test } from 'vitest';
import { readDate, readHours, readPounds, readTime } from './notation';

test.each([
  ['13', 1300],
  [' £12.74 ', 1274],
  ['1,040.50', 104050],
  ['12,50', 1250],
  ['1,250', 125000],
  ['−2.68', -268],
  ['19.99', 1999],
  ['12.745', NaN],
  ['1e3', NaN],
  ['twelve', NaN],
])('%j in pounds is %d pence', (text, pence) => expect(readPounds(text)).toBe(pence));

test.each([
  ['7.25', 435],
  ['7,5', 450],
  ['7:30', 450],
  ['7:75', NaN],
])('%j hours is %d minutes', (text, minutes) => expect(readHours(text)).toBe(minutes));

test.each([
  ['3/2/2027', '2027-02-03'],
  ['03.02.2027', '2027-02-03'],
  ['03022027', '2027-02-03'],
  ['2027-02-03', '2027-02-03'],
  ['31/02/2027', ''],
  ['02/13/2027', ''],
  ['3/2/27', ''],
])('the date %j is %j', (text, date) => expect(readDate(text)).toBe(date));

test.each([
  ['20:00', '20:00'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['7', '07:00'],
  ['8 PM', '20:00'],
  ['12am', '00:00'],
  ['24:00', ''],
  ['13pm', ''],
])('the time %j is %j', (text, time) => expect(readTime(text)).toBe(time));
