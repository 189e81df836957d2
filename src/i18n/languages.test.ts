import { findPreferredLanguage } from './languages';

describe('findPreferredLanguage', () => {
  it('ignores the region subtag', () => {
    expect(findPreferredLanguage(['pt-BR'])).toBe('pt');
  });

  it('skips an unsupported language', () => {
    expect(findPreferredLanguage(['ja-JP', 'ta-IN', 'en-IN'])).toBe('ta');
  });

  it('accepts the obsolete code for Indonesian', () => {
    expect(findPreferredLanguage(['in-ID'])).toBe('id');
  });

  it('returns English when no language is supported', () => {
    expect(findPreferredLanguage(['ja-JP'])).toBe('en');
  });
});
