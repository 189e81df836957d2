import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useServices } from '../../services/ServicesContext';
import type { TheftKit } from '../../store/schemas/theftKit';
import { parseImei, splitImeiPair } from '../../validation/imei';
import {
  applyImeis,
  createImeiDraft,
  IMEI_FIELDS,
  resolveImeis,
  type ImeiDraft,
  type ImeiField,
  type Imeis,
} from '../../validation/imeiForm';

export interface ImeiForm {
  draft: ImeiDraft;
  /** The field that was changed since the last blur. */
  typedField: ImeiField | null;
  /**
   * A valid IMEI is stored at once, so that a process death does not discard it. That
   * is provisional: if further typing invalidates it, the baseline is stored again.
   */
  changeText(field: ImeiField, text: string): void;
  /** Makes each valid IMEI the baseline, and removes the IMEI of an emptied field. */
  finishTyping(): void;
  /** Finishes typing and drops the draft. Returns false, and keeps it, when any text is unsaved. */
  submitDraft(): boolean;
}

function hasUnsavedText({ texts }: ImeiDraft, kit: TheftKit): boolean {
  return IMEI_FIELDS.some(field => {
    const { imei, error } = parseImei(texts[field]);
    return error !== null || (imei !== null && imei !== kit[field]);
  });
}

export function useImeiForm(): ImeiForm {
  const navigation = useNavigation();
  const { stores, drafts } = useServices();
  const kit = useRecord('theftKit');
  const saveKit = useSaveRecord('theftKit');
  const draft = useStore(drafts.imeis) ?? createImeiDraft(kit);
  const [typedField, setTypedField] = useState<ImeiField | null>(null);

  // Handlers read the stores, because one event can run several of them before a render.
  const getKit = stores.theftKit.getState;
  const getDraft = (): ImeiDraft =>
    drafts.imeis.getState() ?? createImeiDraft(getKit());

  function saveImeis(imeis: Imeis): boolean {
    return (
      IMEI_FIELDS.every(field => imeis[field] === getKit()[field]) ||
      saveKit(applyImeis(getKit(), imeis, getDraft().baseline))
    );
  }

  function changeText(field: ImeiField, text: string): void {
    const { texts, baseline } = getDraft();
    const nextTexts = splitImeiPair(text) ?? { ...texts, [field]: text };
    drafts.imeis.setState({ texts: nextTexts, baseline });
    setTypedField(field);
    const otherFields = IMEI_FIELDS.filter(other => other !== field);
    saveImeis(resolveImeis(getDraft(), otherFields));
  }

  function finishTyping(): void {
    const typedDraft = drafts.imeis.getState();
    setTypedField(null);
    if (typedDraft && saveImeis(resolveImeis(typedDraft, IMEI_FIELDS))) {
      // The baseline keeps a removed IMEI, so that Discard restores it.
      const baseline = { ...getKit(), ...resolveImeis(typedDraft, []) };
      drafts.imeis.setState({ ...typedDraft, baseline });
    }
  }

  function submitDraft(): boolean {
    finishTyping();
    const isSaved = !hasUnsavedText(getDraft(), getKit());
    if (isSaved) {
      drafts.imeis.setState(null);
    }
    return isSaved;
  }

  function discardDraft(): void {
    const { imei1, imei2 } = getDraft().baseline;
    saveImeis({ imei1, imei2 });
    drafts.imeis.setState(null);
  }

  // A focused field gets no blur event when its screen closes.
  useEffect(() => navigation.addListener('beforeRemove', submitDraft));
  useDiscardConfirmation(hasUnsavedText(draft, kit), discardDraft);

  return { draft, typedField, changeText, finishTyping, submitDraft };
}
