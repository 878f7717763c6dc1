.device-column {
  display: flex;
  flex-basis: 0;
  flex-direction: column;
  gap: 10px;
  min-width: min(364px, 48%);
}
.device-stage {
  position: relative;
  flex: 1;
}

.device-bezel {
  position: absolute;
  top: 50%;
  left: 50%;
  overflow: hidden;
  border: 9px solid #1e2633;
  border-radius: 38px;
  background: light-dark(#fff, #171e2a);
  color: light-dark(#0f172a, #e8edf4);
  box-shadow:
    0 0 0 1px #475569,
    0 8px 20px rgb(15 23 42 / 18%);

  iframe {
    display: block;
    border: 0;
  }
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 28px;
  padding: 0 22px;
  contain: inline-size;

  > :first-child {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 4px;
    overflow: hidden;
    font-size: 12px;
    white-space: nowrap;
  }
  .glyph {
    font-size: 15px;
  }
}

.home-bar {
  width: 120px;
  height: 4px;
  margin: 7px auto;
  border-radius: 2px;
  background: currentcolor;
}
