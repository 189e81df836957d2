import { createRoot } from 'react-dom/client';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { followRealTime } from './preview/followRealTime';
import { loadFonts } from './preview/loadFonts';
import {
  deleteSavedPhone,
  restorePhone,
  savePhone,
} from './preview/phonePersistence';
import { PreviewPage } from './preview/PreviewPage';
import { TestApp } from './testing/TestApp';

const app = new TestApp({ isOnboarded: false }, { TimePicker: FakeTimePicker });
const { phone } = app;
const autosaveController = new AbortController();

function resetPhone(): void {
  autosaveController.abort();
  deleteSavedPhone(localStorage);
  location.reload();
}

phone.deviceInfo.languageTags = [...navigator.languages];
phone.clock.setWallTimeMs(Date.now());
phone.clock.setTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
restorePhone(phone, localStorage);
for (const eventName of ['pagehide', 'visibilitychange']) {
  window.addEventListener(eventName, () => savePhone(phone, localStorage), {
    signal: autosaveController.signal,
  });
}

await loadFonts();
followRealTime(phone.clock);
// A reload is a process death, after which Android restarts a sticky service.
phone.restartService();
phone.launchApp();

createRoot(document.getElementById('root')!).render(
  <PreviewPage app={app} onReset={resetPhone} />,
);
