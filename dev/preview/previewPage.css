/* In a phone-sized window the panel is a sheet, opened from the status bar. */
.panel-toggle {
  position: fixed;
  top: 0;
  left: calc(50% - 44px);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 88px;
  height: var(--status-bar-height);
  border: 0;
  border-radius: 0 0 12px 12px;
  background: var(--surface);
  color: inherit;
  font: 12px Poppins_500Medium;
  cursor: pointer;
}

.panel {
  position: fixed;
  inset: var(--status-bar-height) 0 0;
  display: none;
  padding: 20px 12px;
  overflow-y: auto;
  background: #0e1012;
  color-scheme: dark;

  &[data-open='true'] {
    display: block;
  }

  header {
    margin: 0 4px 14px;
  }

  h1 {
    font-size: 20px;
    line-height: 28px;
  }

  p {
    color: var(--text-secondary);
  }
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  column-gap: 12px;
  max-width: 960px;
}

.output {
  display: grid;
  grid-template-columns: 26px 1fr;
  align-items: center;
  padding: 5px 10px;
  border-radius: 12px;
  background: #1e2125;
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 17px;

  output {
    display: block;
    color: #fff;
    font-size: 13px;
  }

  &[data-active='true'] {
    background: var(--accent-tint);
    color: var(--accent);
  }
}

.log-entry {
  padding-inline: 4px;
  overflow-wrap: anywhere;
  white-space: pre-line;

  strong {
    color: #fff;
  }
}

@media (width >= 800px) {
  body {
    --screen-top: 20px;
    --screen-left: max(40px, 50vw - 700px);
    --screen-width: 392px;
    --screen-radius: 36px;
    --status-bar-height: 32px;
  }

  .phone-screen {
    box-shadow:
      0 0 0 8px #050506,
      0 0 0 10px #565c64,
      0 0 0 11px #22262a,
      0 0 120px #3ad04b1f;

    /* The front camera. */
    &::after {
      content: '';
      position: absolute;
      inset: 10px calc(50% - 7px) auto;
      height: 14px;
      border-radius: 50%;
      background: radial-gradient(circle, #27324a 25%, #0d0f13 45%);
    }
  }

  .panel-toggle {
    display: none;
  }

  .panel {
    inset: 0 0 0 calc(var(--screen-left) + var(--screen-width) + 12px);
    display: block;
    padding-inline: 28px;
    background: none;
  }
}

/* The app lays itself out for the window's height, so the display stays in the same height class. */
@media (width >= 800px) and (height >= 740px) {
  body {
    --screen-top: calc((100dvh - clamp(740px, 100dvh - 48px, 860px)) / 2);
  }
}
