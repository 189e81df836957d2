import { createI18n } from './createI18n';

it('translates as soon as it returns', () => {
  expect(createI18n('en').t('common.cancel')).toBe('Cancel');
});

it('selects the plural form from count', () => {
  const { t } = createI18n('en');

  expect([1, 5].map(count => t('common.seconds', { count }))).toEqual([
    '1 second',
    '5 seconds',
  ]);
});

it('loads only the active language and English', () => {
  expect(Object.keys(createI18n('de').store.data)).toEqual(['de', 'en']);
});

it('changes the language synchronously', () => {
  const i18n = createI18n('en');

  i18n.changeLanguage('ta');

  expect(i18n.language).toBe('ta');
  expect(i18n.hasResourceBundle('ta', 'translation')).toBe(true);
});

it('keeps two instances independent', () => {
  const i18n = createI18n('en');

  createI18n('fr');

  expect(i18n.language).toBe('en');
});

it.each(['{{name}}', '$t(common.cancel)', '<b>A & B</b>', "$& $1 $'"])(
  'interpolates the user text %s as typed',
  message => {
    const text = createI18n('en').t('template', {
      defaultValue: '{{message}} / {{name}}',
      message,
      name: 'Asha',
    });

    expect(text).toBe(`${message} / Asha`);
  },
);
