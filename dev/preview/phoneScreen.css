:root {
  --screen-top: 0px;
  --screen-left: 0px;
  --screen-width: 100vw;
  --screen-radius: 0px;
  --status-bar-height: 24px;
  --gesture-bar-height: 16px;
  --surface: #24282c;
  --text-secondary: #a4abb3;
  --accent: #3ad04b;
  --accent-fill: #08820e;
  --accent-tint: #16301a;
}

body {
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #0e1012;
  color: #f2f4f5;
  font:
    13px/20px Poppins_400Regular,
    NotoSansArabic_400Regular,
    NotoSansBengali_400Regular,
    NotoSansOriya_400Regular,
    NotoSansTamil_400Regular,
    NotoSansTelugu_400Regular,
    sans-serif;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
body > div[style*='safe-area-inset'] {
  padding-top: calc(var(--screen-top) + var(--status-bar-height)) !important;
  padding-bottom: calc(
    var(--screen-top) + var(--gesture-bar-height)
  ) !important;
}

/* The second selector confines a Modal, which mounts under body, to the display. */
.phone-screen,
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  inset: var(--screen-top) auto var(--screen-top) var(--screen-left);
  width: var(--screen-width);
  border-radius: var(--screen-radius);
  contain: strict;
}

.phone-screen {
  background: #000;

  * {
    scrollbar-width: none;
  }
}

/* Android aligns text with the layout direction, and draws no focus ring on a field. */
.app-window [dir='auto']:not(input, textarea, [class*='textAlign']),
[aria-modal] [dir='auto']:not([class*='textAlign']) {
  direction: inherit;
}

.app-window :is(input, textarea) {
  outline: none;
}

.app-window[inert] {
  visibility: hidden;
}

.system-bars {
  position: absolute;
  inset: 0;
  color: #fff;
  pointer-events: none;

  &:not([data-over-color='true']) {
    mix-blend-mode: difference;
  }
}

.status-bar {
  display: flex;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 calc(16px + var(--screen-radius) / 4);
  font-family: Poppins_500Medium;

  > span {
    display: flex;
    align-items: center;
    gap: 7px;
  }
}

.gesture-handle {
  position: absolute;
  inset: auto calc(50% - 54px) 6px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.7;
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 80px 20px 56px;
  border: 0;
  font: inherit;

  &.wallpaper {
    background: linear-gradient(165deg, #17493c, #10253b 55%, #0a0d18);
  }

  &.settings-page {
    background: #14171a;
    font-size: 16px;
  }

  &.screen-off {
    align-items: center;
    justify-content: center;
    width: 100%;
    background: #000;
    color: var(--text-secondary);
    cursor: pointer;
  }
}

.large-clock {
  font-size: 16px;
  text-align: center;

  strong {
    display: block;
    font-size: 72px;
    line-height: 84px;
  }
}

.system-action {
  margin-top: auto;
  padding: 16px;
  border-radius: 26px;
  background: #ffffff24;
  font-size: 15px;
}

.launcher-icon {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto auto 0;
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  background: var(--accent-fill);
  color: #fff;
}

.notification-list {
  display: grid;
  gap: 6px;

  &:empty::before {
    content: 'No notifications';
    padding: 8px;
    color: var(--text-secondary);
    text-align: center;
  }
}

.surface {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border-radius: 16px;
  background: var(--surface);
  text-align: start;
  overflow-wrap: anywhere;
  white-space: pre-line;

  strong {
    display: block;
  }

  &.tile {
    gap: 21px;
    padding-inline: 21px;
    border-radius: 30px;
  }

  &[data-active='true'] {
    background: var(--accent-fill);
  }
}
