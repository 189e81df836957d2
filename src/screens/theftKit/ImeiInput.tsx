import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { IMEI_LENGTH } from '../../validation/imei';
import type { ImeiField } from './imeiFields';
import type { ImeiFieldState, ImeiForm } from './useImeiForm';

const IMEI_DIAL_CODE = '*#06#';

const STATUS_COLORS = { stored: 'accentText', unsaved: 'warningText' } as const;

interface ImeiInputProps {
  field: ImeiField;
  form: ImeiForm;
}

function getErrorMessage(
  { result, isBeingTyped }: ImeiFieldState,
  t: TFunction,
): string | undefined {
  if (result.error === null) {
    return undefined;
  }
  if (result.error !== 'length') {
    return t(`theftKit.imei.errors.${result.error}`);
  }
  const { digitCount } = result;
  return isBeingTyped && digitCount < IMEI_LENGTH
    ? undefined
    : t('theftKit.imei.errors.length', { digitCount });
}

export function ImeiInput({ field, form }: ImeiInputProps): ReactElement {
  const { t } = useTranslation();
  const fieldState = form.getFieldState(field);
  const { text, result, status } = fieldState;
  const showsStatus = status !== 'empty' && result.error === null;
  const dialCode = isolateLeftToRight(IMEI_DIAL_CODE);
  return (
    <TextField
      label={t(`theftKit.imei.${field}`)}
      value={text}
      hint={
        showsStatus
          ? t(`theftKit.imei.statuses.${status}`)
          : t(`theftKit.imei.hints.${field}`, { dialCode })
      }
      hintColor={showsStatus ? STATUS_COLORS[status] : 'textSecondary'}
      error={getErrorMessage(fieldState, t)}
      inputMode="numeric"
      autoComplete="off"
      isLeftToRight
      onChangeText={nextText => form.changeText(field, nextText)}
      onBlur={form.finishEditing}
    />
  );
}
