import { parseCipPath } from './cipPath';
import { logixParamsSchema } from './ethernetIpParams';

test('a path is pairs of port and link', () => {
  expect(parseCipPath(' 1, 2,2,192.168.001.20 ')).toEqual([
    { port: 1, link: 2 },
    { port: 2, link: '192.168.1.20' },
  ]);
});

test('empty text is no route', () => {
  expect(parseCipPath('')).toEqual([]);
});

test.each([
  '1',
  '1,',
  '0,1',
  '15,1',
  '1,256',
  '1,-1',
  '2,10.0.0',
  '2,10.0.0.256',
  'a,b',
  `${'1,0,'.repeat(8)}1,0`,
])('the connection settings refuse the path %s', (cipPath) => {
  expect(logixParamsSchema.safeParse({ cipPath }).error.issues).toMatchObject([
    { path: ['cipPath'], message: 'validation.cipPath' },
  ]);
});
