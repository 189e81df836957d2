import { shallow } from 'zustand/shallow';
import type { TheftKit } from '../store/schemas/theftKit';
import { parseImei } from './imei';

export const IMEI_FIELDS = ['imei1', 'imei2'] as const;

export type ImeiField = (typeof IMEI_FIELDS)[number];
export type Imeis = Pick<TheftKit, ImeiField>;

export interface ImeiDraft {
  /** The text of each field, as typed. */
  texts: Record<ImeiField, string>;
  /** The kit with the last finished IMEIs. Refused text and Discard return to it. */
  baseline: TheftKit;
}

export function createImeiDraft(kit: TheftKit): ImeiDraft {
  return {
    texts: { imei1: kit.imei1 ?? '', imei2: kit.imei2 ?? '' },
    baseline: kit,
  };
}

/** When both fields hold the same IMEI, returns the one that was edited. */
export function findDuplicateField({
  texts,
  baseline,
}: ImeiDraft): ImeiField | null {
  const { imei } = parseImei(texts.imei1);
  if (imei === null || imei !== parseImei(texts.imei2).imei) {
    return null;
  }
  return imei === baseline.imei2 ? 'imei1' : 'imei2';
}

/**
 * The IMEIs to store for a draft. A field without a valid IMEI keeps its baseline,
 * unless it is empty and one of `removableFields`. A duplicate keeps both baselines.
 */
export function resolveImeis(
  { texts, baseline }: ImeiDraft,
  removableFields: readonly ImeiField[],
): Imeis {
  const [imei1, imei2] = IMEI_FIELDS.map(field => {
    const { imei, error } = parseImei(texts[field]);
    const isRemovable = error === null && removableFields.includes(field);
    return isRemovable ? imei : (imei ?? baseline[field]);
  });
  return imei1 !== null && imei1 === imei2
    ? { imei1: baseline.imei1, imei2: baseline.imei2 }
    : { imei1, imei2 };
}

/** Puts `imeis` into `kit`. The result counts as unsent unless it equals `baseline` again. */
export function applyImeis(
  kit: TheftKit,
  imeis: Imeis,
  baseline: TheftKit,
): TheftKit {
  const { hasUnsentChanges } = baseline;
  return shallow({ ...kit, ...imeis, hasUnsentChanges }, baseline)
    ? baseline
    : { ...kit, ...imeis, hasUnsentChanges: true };
}
