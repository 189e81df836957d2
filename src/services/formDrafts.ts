import { createStore, type StoreApi } from 'zustand';
import type { ContactDraft } from '../validation/contactForm';
import type { ImeiDraft } from '../validation/imeiForm';

/**
 * What the owner has typed into each form. It is kept outside React, because an
 * arming unmounts every form without asking. Null stands for an unedited form.
 */
export interface FormDrafts {
  contact: StoreApi<ContactDraft | null>;
  imeis: StoreApi<ImeiDraft | null>;
}

export function createFormDrafts(): FormDrafts {
  return {
    contact: createStore<ContactDraft | null>(() => null),
    imeis: createStore<ImeiDraft | null>(() => null),
  };
}
