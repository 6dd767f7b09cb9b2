afterEach(() => jest.resetModules());

test('plurals work on an engine without Intl.PluralRules', () => {
  const descriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules')!;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    jest.resetModules();
    const { i18n } = jest.requireActual<typeof import('@/i18n')>('@/i18n');

    expect(Intl).toHaveProperty('PluralRules');
    expect([0, 1, 2].map((count) => i18n.t('rating.reviewCount', { count }))).toEqual([
      '0 reviews',
      '1 review',
      '2 reviews',
    ]);
  } finally {
    Object.defineProperty(Intl, 'PluralRules', descriptor);
  }
});
