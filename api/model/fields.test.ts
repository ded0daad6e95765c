import { dateSchema, idSchema } from './fields';

describe('dateSchema', () => {
  const expectedDate = new Date('2027-01-13T08:00:00.000Z');

  it.each([
    ['a Date', expectedDate],
    ['an ISO string', expectedDate.toISOString()],
    ['a Firestore Timestamp', { toDate: () => expectedDate }],
  ])('parses %s', (_description, input) => {
    expect(dateSchema.parse(input)).toEqual(expectedDate);
  });
});

describe('idSchema', () => {
  it.each(['', '..', 'group/members/admin', '__reserved__'])('rejects %j', (input) => {
    expect(idSchema.safeParse(input).success).toBe(false);
  });
});
