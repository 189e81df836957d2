import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useServices } from '../../services/ServicesContext';
import type { TheftKit } from '../../store/schemas/theftKit';
import { parseImei, type ImeiResult } from '../../validation/imei';
import { IMEI_FIELDS, type ImeiField } from './imeiFields';

export interface ImeiFieldState {
  text: string;
  result: ImeiResult;
  status: 'empty' | 'stored' | 'unsaved';
  isBeingTyped: boolean;
}

export interface ImeiForm {
  hasUnsavedText: boolean;
  getFieldState(field: ImeiField): ImeiFieldState;
  /** Stores `text` as soon as it is a valid IMEI. */
  changeText(field: ImeiField, text: string): void;
  /** Also removes the IMEI of an emptied field. Returns false when any text stays unsaved. */
  finishEditing(): boolean;
}

function parseField(field: ImeiField, text: string, kit: TheftKit): ImeiResult {
  return parseImei(text, field === 'imei1' ? kit.imei2 : kit.imei1);
}

function getFieldStatus(
  result: ImeiResult,
  storedImei: string | null,
): ImeiFieldState['status'] {
  if (result.error !== null) {
    return 'unsaved';
  }
  if (result.imei === null) {
    return 'empty';
  }
  return result.imei === storedImei ? 'stored' : 'unsaved';
}

export function useImeiForm(): ImeiForm {
  const navigation = useNavigation();
  const store = useServices().stores.theftKit;
  const kit = useRecord('theftKit');
  const saveKit = useSaveRecord('theftKit');
  const [typedField, setTypedField] = useState<ImeiField | null>(null);
  const [texts, setTexts] = useState({
    imei1: kit.imei1 ?? '',
    imei2: kit.imei2 ?? '',
  });

  function getFieldState(field: ImeiField): ImeiFieldState {
    const result = parseField(field, texts[field], kit);
    return {
      text: texts[field],
      result,
      status: getFieldStatus(result, kit[field]),
      isBeingTyped: typedField === field,
    };
  }

  function storeImei(field: ImeiField, imei: string | null): boolean {
    return (
      imei === store.getState()[field] ||
      saveKit({ [field]: imei, hasUnsentChanges: true })
    );
  }

  function changeText(field: ImeiField, text: string): void {
    setTypedField(field);
    setTexts(previous => ({ ...previous, [field]: text }));
    const result = parseField(field, text, store.getState());
    if (result.error === null && result.imei !== null) {
      storeImei(field, result.imei);
    }
  }

  function finishEditing(): boolean {
    setTypedField(null);
    const storeResults = IMEI_FIELDS.map(field => {
      const result = parseField(field, texts[field], store.getState());
      return result.error === null && storeImei(field, result.imei);
    });
    return !storeResults.includes(false);
  }

  // A focused field gets no blur event when its screen closes.
  useEffect(() => navigation.addListener('beforeRemove', finishEditing));

  return {
    hasUnsavedText: IMEI_FIELDS.some(
      field => getFieldState(field).status === 'unsaved',
    ),
    getFieldState,
    changeText,
    finishEditing,
  };
}
