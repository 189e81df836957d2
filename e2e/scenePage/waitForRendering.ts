const STABLE_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 90;

export function waitForFrame(): Promise<unknown> {
  return new Promise(requestAnimationFrame);
}

/** Resolves once consecutive frames leave the DOM unchanged, or an animation proves endless. */
export async function waitForStableDom(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (
    let frameIndex = 0;
    frameIndex < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT;
    frameIndex += 1
  ) {
    stableFrameCount += 1;
    await waitForFrame();
  }
  observer.disconnect();
}
