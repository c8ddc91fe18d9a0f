.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  background: light-dark(#d9d6cb, #080b09);
  color: light-dark(#1a211c, #edf0ea);
  color-scheme: light dark;
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 8px solid #232825;
  border-radius: 28px;
}

.panel {
  display: grid;
  align-content: start;
  gap: 8px;
  width: 320px;
  max-height: calc(100% - 32px);
  overflow-y: auto;
  font-size: 14px;
}

.panel h2 {
  margin: 8px 0 0;
  font: 17px 'Bitter-Bold';
}

.panel p {
  margin: 0;
}

.panel label {
  display: grid;
  grid-template-columns: 1fr 190px;
  align-items: center;
}

.panel :is(button, input, select) {
  box-sizing: border-box;
  min-height: 28px;
  border: 1px solid light-dark(#b9b5a7, #3b493f);
  border-radius: 6px;
  background: light-dark(#f6f3ec, #1b241e);
  font: inherit;
}

.panel button {
  cursor: pointer;
}
