import { matchAssignee } from './matchAssignee';

/** Uses each display name as its member's `userId`. */
function matchDisplayName(spokenName: string, displayNames: string[]) {
  return matchAssignee(
    spokenName,
    displayNames.map((displayName) => ({ userId: displayName, displayName, aliases: [] }))
  );
}

describe('Korean names', () => {
  it.each([
    '김민수',
    '김 민수',
    '민수',
    '민수 씨',
    '민수님이',
    '민수가',
    '민수야',
    '민수한테',
    '민수 형',
    '김민수 팀장님께서는',
    '@민수',
  ])('matches %s to 김민수', (spokenName) => {
    expect(matchDisplayName(spokenName, ['김민수', '박지훈'])).toBe('김민수');
  });

  it.each([
    ['a name with 이 before the particle', '지훈이가', '박지훈'],
    ['a one-syllable given name', '훈이가', '김훈'],
    ['a two-syllable surname', '민수 씨', '남궁민수'],
    ['a given name that completes a two-syllable surname', '보라', '황보라'],
    ['a display name with a space', '민수', '김 민수'],
    ['a display name with the surname last', '김민수', '민수 김'],
    ['a display name with a team', '김민수', '김민수 (디자인)'],
    ['a display name with a title', '민수', '김민수 팀장'],
    ['a display name with an emoji', '민수', '김민수🔥'],
    ['a decomposed spoken name', '민수가'.normalize('NFD'), '김민수'],
    ['a decomposed display name', '민수가', '김민수'.normalize('NFD')],
  ])('matches %s', (_description, spokenName, displayName) => {
    expect(matchDisplayName(spokenName, [displayName, '최서연'])).toBe(displayName);
  });

  it.each(['지은', '지은은', '지은이는', '이지은 님'])(
    'keeps the 은 of the name in %s',
    (spokenName) => {
      expect(matchDisplayName(spokenName, ['이지', '이지은'])).toBe('이지은');
    }
  );

  it.each([
    ['another name that ends like a particle', '하은', '김하'],
    ['another name that ends like a vocative', '민아', '김민'],
    ['a surname before a title', '정 팀장', '김정'],
    ['the last syllable of a given name', '훈이', '지훈'],
    ['another surname', '박민수', '김민수'],
    ['a longer name', '민수진', '김민수'],
  ])('does not match %s', (_description, spokenName, displayName) => {
    expect(matchDisplayName(spokenName, [displayName])).toBeNull();
  });
});

describe('names in Latin letters', () => {
  it.each([
    ['sarah', 'Sarah Chen'],
    ['SARAH CHEN', 'Sarah Chen'],
    ['Dr. Sarah Chen', 'Sarah Chen'],
    ['Sarah', 'Dr. Sarah Chen'],
    ['Sarah’s', 'Sarah Chen'],
    ['Sarah 님이', 'Sarah Chen'],
    ['Jose', 'José Silva'],
    ['Minsu', 'Min-su Kim'],
    ['Minsu', 'Kim Minsu'],
    ['Kim Minsu', 'Minsu Kim'],
  ])('matches %s to %s', (spokenName, displayName) => {
    expect(matchDisplayName(spokenName, [displayName, 'Tom Reed'])).toBe(displayName);
  });

  it('does not match the start of a name', () => {
    expect(matchDisplayName('Sam', ['Samantha Reed'])).toBeNull();
  });
});

describe('aliases', () => {
  const members = [
    { userId: 'minsu', displayName: '김민수', aliases: ['김 팀장', 'Mike'] },
    { userId: 'jieun', displayName: '김지은', aliases: ['총무님'] },
  ];

  it.each([
    ['김팀장님이', 'minsu'],
    ['mike', 'minsu'],
    ['총무가', 'jieun'],
  ])('matches %s', (spokenName, expectedUserId) => {
    expect(matchAssignee(spokenName, members)).toBe(expectedUserId);
  });

  it('does not match the same surname with another title', () => {
    expect(matchAssignee('김 대리', members)).toBeNull();
  });

  it("does not match an alias that is also another member's given name", () => {
    const secondMike = { userId: 'mike', displayName: 'Mike Reed', aliases: [] };

    expect(matchAssignee('Mike', [...members, secondMike])).toBeNull();
  });
});

describe('ambiguous or empty names', () => {
  it('does not match a given name that two members share', () => {
    expect(matchDisplayName('민수 씨', ['김민수', '박민수'])).toBeNull();
  });

  it('matches the full name of a member who shares a given name', () => {
    expect(matchDisplayName('박민수 씨', ['김민수', '박민수'])).toBe('박민수');
  });

  it('does not match a list of two members', () => {
    expect(matchDisplayName('민수와 지훈', ['김민수', '박지훈'])).toBeNull();
  });

  it.each(['', ' ', '님', '?'])('does not match %j', (spokenName) => {
    expect(matchDisplayName(spokenName, ['🙂'])).toBeNull();
  });
});
