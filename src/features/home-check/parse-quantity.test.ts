import { expect, test } from '@jest/globals';

import { parseArea, parsePrice } from './parse-quantity';

test.each(['59.98', '59,98', ' 59.98㎡ ', '59.98 m²', '５９．９８', '59.98제곱미터'])(
  'parseArea reads %j',
  (text) => {
    expect(parseArea(text)).toEqual({ value: 59.98, error: null });
  },
);

test.each([
  ['18평', 'areaInPyeong'],
  ['0', 'areaUnreadable'],
  ['-5', 'areaUnreadable'],
  ['59.9.8', 'areaUnreadable'],
])('parseArea rejects %j as %s', (text, error) => {
  expect(parseArea(text)).toEqual({ value: null, error });
});

test.each([
  '16000',
  '16,000',
  '16000만 원',
  '160000000',
  '160,000,000원',
  '₩160,000,000',
  '1.6억',
  '1억 6천',
  '1억6천만원',
  '1억 6,000만 원',
  '１６０００',
])('parsePrice reads %j', (text) => {
  expect(parsePrice(text)).toEqual({ value: 160_000_000, error: null });
});

test.each([
  ['5', 'priceUnitUnclear'],
  ['1.6', 'priceUnitUnclear'],
  ['100.000', 'priceUnitUnclear'],
  ['1000000', 'priceUnitUnclear'],
  ['16000원', 'priceUnitUnclear'],
  ['억', 'priceUnreadable'],
  ['만원', 'priceUnreadable'],
  ['-16000', 'priceUnreadable'],
])('parsePrice rejects %j as %s', (text, error) => {
  expect(parsePrice(text)).toEqual({ value: null, error });
});
