import { render, screen } from '@testing-library/react-native';
import { LanguageContext } from '../i18n/LanguageContext';
import type { LanguageCode } from '../types/languages';
import { Icon, type IconName } from './Icon';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

function renderIcon(name: IconName, language: LanguageCode) {
  render(
    <LanguageContext value={language}>
      <Icon name={name} />
    </LanguageContext>,
  );
  return screen.root;
}

it('mirrors an arrow in Arabic', () => {
  expect(renderIcon('arrow-left', 'ar')).toHaveStyle(MIRRORED_STYLE);
});

it('does not mirror an arrow in English', () => {
  expect(renderIcon('arrow-left', 'en')).not.toHaveStyle(MIRRORED_STYLE);
});

it("does not mirror the keypad's delete icon in Arabic", () => {
  expect(renderIcon('delete-left', 'ar')).not.toHaveStyle(MIRRORED_STYLE);
});
