import { Dimensions, type TextProps } from 'react-native';
import { waitForStableDom } from './waitForRendering';

/** Approximates Android's nonlinear curve at 200%, as [sp, dp]: large text grows less. */
const SCALED_SIZES = [
  [0, 0],
  [12, 24],
  [14, 26],
  [18, 30],
  [20, 34],
  [24, 36],
  [30, 38],
  [100, 100],
  [1000, 1000],
];
const SCALED_PROPERTIES = ['fontSize', 'lineHeight'] as const;
/** A `Text` is at most this many fibers above its DOM element. */
const TEXT_FIBER_DEPTH = 4;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

function getScaledSize(size: number): number {
  const index = SCALED_SIZES.findIndex(([unscaled]) => unscaled > size);
  const [lowerSize, lowerScaled] = SCALED_SIZES[index - 1];
  const [upperSize, upperScaled] = SCALED_SIZES[index];
  const fraction = (size - lowerSize) / (upperSize - lowerSize);
  return lowerScaled + fraction * (upperScaled - lowerScaled);
}

/** react-native-web drops the scaling props, so only React's fiber still has them. */
function getMaxMultiplier(element: Element): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let depth = 0; fiber && depth <= TEXT_FIBER_DEPTH; depth += 1) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function getScaledStyle(element: Element): Keyframe {
  const style = getComputedStyle(element);
  const scaledStyle: Keyframe = {};
  for (const property of SCALED_PROPERTIES) {
    const size = parseFloat(style[property]);
    if (Number.isFinite(size)) {
      scaledStyle[property] =
        `${Math.min(getScaledSize(size), size * getMaxMultiplier(element))}px`;
    }
  }
  return scaledStyle;
}

/** Returns a function that imitates Android's font size setting for the text now on screen. */
export function createFontScaler(): (fontScale: 1 | 2) => Promise<void> {
  let currentScale = 1;
  // A finished animation overrides a style without touching what React wrote.
  let styleOverrides: Animation[] = [];

  // react-native-web always reports 1. This listener is the first, so the app's see the change.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentScale;
  });

  return async fontScale => {
    if (fontScale === 1 && currentScale === 1) {
      return;
    }
    styleOverrides.splice(0).forEach(override => override.cancel());
    currentScale = fontScale;
    visualViewport?.dispatchEvent(new Event('resize'));
    if (fontScale === 2) {
      await waitForStableDom();
      const elements = Array.from(
        document.querySelectorAll('.app-window > * [dir="auto"]'),
        // An override would freeze the size of an icon that follows the layout.
      ).filter(element => getMaxMultiplier(element) > 1);
      const scaledStyles = elements.map(getScaledStyle);
      styleOverrides = elements.map((element, index) =>
        element.animate([scaledStyles[index]], { fill: 'forwards' }),
      );
    }
  };
}
