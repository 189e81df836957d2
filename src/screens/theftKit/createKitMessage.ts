import type { TFunction } from 'i18next';
import type { SharedContent } from '../../platform/externalApps';
import type { AppServices } from '../../services/createAppServices';
import { joinParagraphs, listIdentityLines } from './sharedText';
import { THEFT_SECTIONS, type TheftStep } from './theftSteps';

function listStepLines(
  { id, url }: TheftStep,
  isDone: boolean,
  t: TFunction,
): string[] {
  const title = t(`theftKit.steps.${id}.title`);
  return [
    isDone ? `✓ ${t('theftKit.doneStep', { title })}` : `• ${title}`,
    t(`theftKit.steps.${id}.detail`),
    ...(url === null ? [] : [url]),
  ];
}

/** What the owner needs on another device after a theft. */
export function createKitMessage(
  services: AppServices,
  t: TFunction,
): SharedContent {
  const theftKit = services.stores.theftKit.getState();
  const subject = t('theftKit.subject');
  const stepParagraphs = THEFT_SECTIONS.flatMap(({ id, steps }) => [
    [t(`theftKit.sections.${id}`)],
    ...steps.map(step =>
      listStepLines(step, theftKit.stepsDone.includes(step.id), t),
    ),
  ]);
  return {
    subject,
    text: joinParagraphs([
      [subject],
      listIdentityLines(services, t),
      ...stepParagraphs,
    ]),
    imagePaths: theftKit.billPhotoPath === null ? [] : [theftKit.billPhotoPath],
  };
}
