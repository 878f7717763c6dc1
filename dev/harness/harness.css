.harness {
  color-scheme: light dark;
  --primary: light-dark(#1d4ed8, #7ab0ff);
  --card: light-dark(#fff, #171e2a);
  --border: light-dark(#cbd5e1, #334155);
  --muted: light-dark(#526077, #9aa8bc);

  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) auto;
  height: 100%;
  background: light-dark(#dde3eb, #090d14);
  color: light-dark(#0f172a, #e8edf4);
  font-size: 14px;
  font-variant-numeric: tabular-nums;

  h1,
  h2,
  h3,
  p,
  dl,
  dd {
    margin: 0;
  }
  h1,
  h2 {
    font-size: 16px;
  }
  small,
  dt {
    color: var(--muted);
    font-size: 12px;
  }
  [role='alert'] {
    color: light-dark(#b91c1c, #fb8a8a);
  }
  main {
    display: flex;
    gap: 24px;
    padding: 10px 20px;
  }
  aside {
    box-sizing: border-box;
    width: 328px;
    padding: 10px 16px;
    overflow: auto;
    border-left: 1px solid var(--border);
    background: var(--card);
    overflow-wrap: anywhere;
  }

  button,
  select,
  input[type='text'] {
    box-sizing: border-box;
    min-height: 34px;
    padding: 0 9px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
  select {
    width: 132px;
  }
  input[type='text'] {
    flex: 1;
    min-width: 0;
  }
  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: var(--primary);
  }

  button {
    position: relative;
    display: inline-flex;
    align-items: center;
    gap: 6px;
    font-weight: 500;
    text-align: left;
    cursor: pointer;

    &:hover {
      border-color: var(--primary);
    }
    &:active,
    &[aria-pressed='true'] {
      border-color: var(--primary);
      background: var(--primary);
      color: var(--card);
    }
    &[data-tooltip]:is(:hover, :focus-visible)::after {
      content: attr(data-tooltip);
      position: absolute;
      bottom: calc(100% + 6px);
      left: 50%;
      translate: -50%;
      padding: 5px 8px;
      border-radius: 6px;
      background: #334155;
      color: #fff;
      font-size: 12px;
      white-space: nowrap;
    }
  }
}

.glyph {
  font: 18px / 1 MaterialDesignIcons;
}

.top-bar {
  grid-column: 1 / -1;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 7px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--card);

  ol {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    justify-content: center;
    gap: 4px 22px;
    margin: 0;
    padding: 0;
  }
  li {
    display: grid;
    grid-template-columns: 22px auto;
    align-items: center;
    column-gap: 8px;
    counter-increment: list-item;
    font-size: 13px;

    &::before {
      content: counter(list-item);
      grid-row: span 2;
      border-radius: 50%;
      background: var(--primary);
      color: var(--card);
      font-weight: 700;
      line-height: 22px;
      text-align: center;
    }
  }
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 6px;
}

.control-group {
  display: grid;
  gap: 4px;
  margin-top: 10px;
  padding-top: 12px;
  border-top: 1px solid var(--border);

  h3 {
    color: var(--muted);
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  dd {
    margin-bottom: 8px;
  }
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  min-height: 28px;
}
.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
}
.message-text {
  padding: 4px 0;
  font-size: 13px;
  white-space: pre-wrap;
}
