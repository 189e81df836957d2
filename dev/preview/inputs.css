/* Scoped, so that no rule reaches the app's own elements. */
:where(.panel, .system-screen) {
  :where(button) {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:hover {
      filter: brightness(1.2);
    }

    &:active {
      opacity: 0.7;
    }
  }

  :where(h1, h2, strong, summary) {
    font-family: Poppins_500Medium, sans-serif;
    font-weight: normal;
  }

  :where(h1, h2, p) {
    margin: 0;
  }
}

.control-card {
  margin-bottom: 12px;
  border: 1px solid #2a2e33;
  border-radius: 18px;
  background: #17191c;

  summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 12px 16px;
    font-size: 14px;
    cursor: pointer;
  }

  &[open] > summary > :last-child {
    rotate: 180deg;
  }
}

.control-list {
  display: grid;
  gap: 6px;
  padding: 0 12px 12px;
}

.action-row {
  display: flex;
  gap: 6px;
}

.action-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.action {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding: 0 8px;
  border-radius: 18px;
  background: var(--surface);
  white-space: nowrap;

  &[aria-pressed='true'] {
    background: var(--accent-fill);
  }
}

.input-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
  padding-inline: 4px;
  cursor: pointer;

  select {
    flex: none;
    width: 116px;
    padding: 4px 8px;
    border: 0;
    border-radius: 10px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  input {
    appearance: none;
    flex: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, #fff 7.5px, #fff0 8.5px) left / 22px
      no-repeat #4a5057;
    cursor: pointer;
    transition: background 120ms;

    &:checked {
      background-color: var(--accent-fill);
      background-position: right;
    }
  }
}
