import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useRecord } from '../../hooks/useRecord';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { IMEI_LENGTH, parseImei } from '../../validation/imei';
import { findDuplicateField, type ImeiField } from '../../validation/imeiForm';
import type { ImeiForm } from './useImeiForm';

const IMEI_DIAL_CODE = '*#06#';

const STATUS_COLORS = { stored: 'accentText', unsaved: 'warningText' } as const;

interface ImeiInputProps {
  field: ImeiField;
  form: ImeiForm;
}

function getErrorMessage(
  field: ImeiField,
  { draft, typedField }: ImeiForm,
  t: TFunction,
): string | undefined {
  const result = parseImei(draft.texts[field]);
  switch (result.error) {
    case null:
      return findDuplicateField(draft) === field
        ? t('theftKit.imei.errors.duplicate')
        : undefined;
    case 'length':
      return typedField === field && result.digitCount < IMEI_LENGTH
        ? undefined
        : t('theftKit.imei.errors.length', { digitCount: result.digitCount });
    default:
      return t(`theftKit.imei.errors.${result.error}`);
  }
}

export function ImeiInput({ field, form }: ImeiInputProps): ReactElement {
  const { t } = useTranslation();
  const storedImei = useRecord('theftKit')[field];
  const text = form.draft.texts[field];
  const { imei } = parseImei(text);
  const status = imei === storedImei ? 'stored' : 'unsaved';
  const dialCode = isolateLeftToRight(IMEI_DIAL_CODE);
  return (
    <TextField
      label={t(`theftKit.imei.${field}`)}
      value={text}
      hint={
        imei === null
          ? t(`theftKit.imei.hints.${field}`, { dialCode })
          : t(`theftKit.imei.statuses.${status}`)
      }
      hintColor={imei === null ? 'textSecondary' : STATUS_COLORS[status]}
      error={getErrorMessage(field, form, t)}
      inputMode="numeric"
      autoComplete="off"
      isLeftToRight
      onChangeText={nextText => form.changeText(field, nextText)}
      onBlur={form.finishTyping}
    />
  );
}
