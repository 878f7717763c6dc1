/* Phones draw scroll indicators over the content, so they take no width. */
* {
  scrollbar-width: none;
}

.system-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  width: 300px;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 24px;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }
  h2 {
    margin: 0 0 16px;
    font-size: 18px;
    font-weight: 500;
  }
  input {
    box-sizing: border-box;
    width: 100%;
    padding: 12px;
    border: 1px solid GrayText;
    border-radius: 8px;
    font: inherit;
    font-size: 20px;
  }
  footer {
    display: flex;
    justify-content: end;
    margin-top: 12px;
  }
  button {
    min-width: 64px;
    height: 44px;
    border: 0;
    background: none;
    color: light-dark(#1d4ed8, #7ab0ff);
    font: inherit;
    font-weight: 500;
    cursor: pointer;
  }
}

.home-screen {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 16px;
  overflow: auto;
  background: linear-gradient(#0f172a, #1e3a5f 60%, #2f5233);

  button {
    border: 0;
    font: inherit;
    cursor: pointer;
  }
  .notification {
    display: grid;
    gap: 2px;
    box-sizing: border-box;
    width: min(100%, 420px);
    padding: 12px 16px;
    border-radius: 16px;
    background: #e8edf4;
    color: #0f172a;
    text-align: left;
  }
  .app-launcher {
    display: grid;
    justify-items: center;
    gap: 8px;
    margin: auto;
    background: none;
    color: #fff;
  }
}

.device-map.leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: #9ca3af;
  outline: none;

  /* Hides the seams between tiles at a fractional zoom. */
  .leaflet-tile {
    mix-blend-mode: plus-lighter;
  }
  .marker-content {
    /* An inherited cursor makes each drag restyle every marker twice. */
    cursor: pointer;
    display: flex;
    flex-direction: column;
    width: 100%;
    height: 100%;
  }
}
