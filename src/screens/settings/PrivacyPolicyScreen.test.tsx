import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createI18n } from '../../i18n/createI18n';
import { POLICY_SECTIONS } from './PrivacyPolicyScreen';

function formatPolicyAsMarkdown() {
  const t = createI18n('en').getFixedT('en', undefined, 'privacyPolicy');
  const paragraphs = [
    `# StayPut: ${t('title')}`,
    `**${t('headline')}**`,
    t('introduction'),
    ...POLICY_SECTIONS.flatMap(section => [
      `## ${t(`sections.${section.id}`)}`,
      ...section.topics.flatMap(({ id }) => [
        `### ${t(`topics.${id}.title`)}`,
        t(`topics.${id}.text`),
      ]),
    ]),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}

const POLICY_PAGE = readFileSync('docs/privacy-policy.md', 'utf8');

it('has the same English text as docs/privacy-policy.md', () => {
  expect(POLICY_PAGE).toBe(formatPolicyAsMarkdown());
});

it('shows every paragraph of the page when opened from About', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^About/);

  await pressButton(/Privacy policy/);

  const paragraphs = POLICY_PAGE.split('\n').filter(line => /^\w/.test(line));
  expect(paragraphs).not.toHaveLength(0);
  for (const paragraph of paragraphs) {
    expect(screen.getByText(paragraph)).toBeVisible();
  }
});
