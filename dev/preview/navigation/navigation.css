.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
  overflow: clip;
}

.layer.covered {
  visibility: hidden;
}

.layer.opaque {
  background: var(--background);
}

.tab-content {
  position: relative;
  flex: 1;
}

.tab-bar {
  display: flex;
  padding-bottom: env(safe-area-inset-bottom);
  border-top: 1px solid var(--tab-bar-border);
  background: var(--tab-bar);
}

.tab-bar button {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  height: 54px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--tab);
  font: 12px/15px 'Figtree-SemiBold';
  cursor: pointer;
}

.tab-bar span {
  display: flex;
}

.tab-bar button[aria-selected='true'] {
  color: var(--selected-tab);
  font-family: 'Figtree-Bold';
}

/* It has a height only where the browser reports a safe area, as in tests. */
.status-bar {
  position: absolute;
  top: 0;
  left: 9%;
  display: flex;
  align-items: center;
  height: env(safe-area-inset-top);
  overflow: hidden;
  color: #1a211c;
  font: min(16px, env(safe-area-inset-top) * 0.65) 'Figtree-Bold';
  pointer-events: none;
}

.status-bar.light {
  color: #fff;
}
