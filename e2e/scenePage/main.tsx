import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { loadFonts } from '../../dev/preview/loadFonts';
import { PhoneScreen } from '../../dev/preview/PhoneScreen';
import type { TestApp } from '../../dev/testing/TestApp';
import type { Scene } from '../scenes/Scene';
import { findClippedText } from './findClippedText';
import { createFontScaler } from './fontScale';
import { SceneApp } from './SceneApp';
import type { ScenePage } from './ScenePage';
import { waitForStableDom } from './waitForRendering';

const SCENE_MODULES = import.meta.glob<Record<string, Scene[]>>(
  './*Scenes.ts',
  { base: '../scenes' },
);
const MAX_TIMEOUT_MS = 2000;
const PAGE_OVERLAP_RATIO = 0.1;

const root = createRoot(document.getElementById('root')!);
const setFontScale = createFontScaler();
const fontLoading = loadFonts();

async function loadScenes(area: string): Promise<Scene[]> {
  const sceneModule = await SCENE_MODULES[`./${area}Scenes.ts`]();
  return sceneModule[`${area}Scenes`];
}

function renderScreen(app: TestApp | null): void {
  flushSync(() => root.render(app && <PhoneScreen app={app} />));
}

/** The last one in the document is the one on top. */
function findScrollView(): Element | undefined {
  const container = document.querySelector('[aria-modal]') ?? document.body;
  return Array.from(container.querySelectorAll('div')).findLast(
    element =>
      element.scrollHeight > element.clientHeight + 1 &&
      getComputedStyle(element).overflowY === 'auto',
  );
}

// A toast hides on a browser timer, and must stay for every variant of its scene.
window.setTimeout = new Proxy(window.setTimeout, {
  apply: (startTimeout, _thisValue, args) =>
    args[1] > MAX_TIMEOUT_MS ? 0 : Reflect.apply(startTimeout, window, args),
});

window.scenePage = {
  findClippedText,
  async listScenes(area) {
    const scenes = await loadScenes(area);
    return scenes.map(({ name, isInAllLanguages }) => ({
      name,
      isInAllLanguages,
    }));
  },
  async showScene(area, sceneIndex, language) {
    const scene = (await loadScenes(area))[sceneIndex];
    await fontLoading;
    renderScreen(null);
    await setFontScale(1);
    const app = new SceneApp(scene, renderScreen);
    app.phone.deviceInfo.languageTags = [language];
    await app.runAction(() => app.phone.launchApp());
    await waitForStableDom();
    await scene.runSteps?.(app);
  },
  async updateLayout(fontScale) {
    await setFontScale(fontScale);
    await waitForStableDom();
  },
  async scrollToPage(pageIndex) {
    const scrollView = findScrollView();
    if (!scrollView) {
      return pageIndex === 0;
    }
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop =
      pageIndex * scrollView.clientHeight * (1 - PAGE_OVERLAP_RATIO);
    if (scrollView.scrollTop === previousOffset) {
      return pageIndex === 0;
    }
    await waitForStableDom();
    return true;
  },
} satisfies ScenePage;
