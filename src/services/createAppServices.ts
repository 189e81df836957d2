import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAlarmEngine, type AlarmEngine } from '../alarm/engine/engine';
import {
  createPurchaseService,
  type PurchaseService,
} from '../billing/purchaseService';
import { createI18n } from '../i18n/createI18n';
import { findPreferredLanguage } from '../i18n/languages';
import type { PlatformServices } from '../platform/PlatformServices';
import { createStores, type Stores } from '../store/createStores';
import type { LanguageCode } from '../types/languages';
import type { ContactDraft } from '../validation/contactForm';
import type { ImeiDraft } from '../validation/imeiForm';

/**
 * What the owner has typed into each form. It is kept outside React, because an
 * arming unmounts every form without asking. Null stands for an unedited form.
 */
interface FormDrafts {
  contact: StoreApi<ContactDraft | null>;
  imeis: StoreApi<ImeiDraft | null>;
}

export interface AppServices {
  platform: PlatformServices;
  stores: Stores;
  drafts: FormDrafts;
  i18n: I18n;
  engine: AlarmEngine;
  purchases: PurchaseService;
  /** Starts everything that runs without a screen. The entry point calls it once. */
  startServices(): void;
}

export function createAppServices(platform: PlatformServices): AppServices {
  const stores = createStores(platform);
  const getLanguage = (): LanguageCode =>
    stores.settings.getState().language ??
    findPreferredLanguage(platform.deviceInfo.getLanguageTags());
  const i18n = createI18n(getLanguage());
  stores.settings.subscribe((settings, previous) => {
    if (settings.language !== previous.language) {
      i18n.changeLanguage(getLanguage());
    }
  });
  const engine = createAlarmEngine({ platform, stores, i18n });
  const purchases = createPurchaseService(platform, stores);

  return {
    platform,
    stores,
    drafts: {
      contact: createStore<ContactDraft | null>(() => null),
      imeis: createStore<ImeiDraft | null>(() => null),
    },
    i18n,
    engine,
    purchases,
    startServices() {
      engine.startEngine();
      purchases.startService();
    },
  };
}
