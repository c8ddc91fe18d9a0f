.alert {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  outline: none;
  background: light-dark(#f7f7f7, #2a2a2c);
  color: light-dark(#111, #fff);
  color-scheme: light dark;
  text-align: center;
  overflow-wrap: anywhere;
}

.alert::backdrop {
  background: rgb(0 0 0 / 45%);
}

.alert h2 {
  margin: 20px 16px;
  font: 17px/22px 'Figtree-Bold';
}

.alert p {
  margin: -14px 16px 20px;
  font-size: 14px;
  line-height: 19px;
  white-space: pre-line;
}

.alert button {
  display: block;
  width: 100%;
  min-height: 48px;
  border: 0;
  border-top: 1px solid light-dark(#d4d4d6, #48484a);
  background: none;
  color: light-dark(#0a5fcc, #7ab8ff);
  font: 17px 'Figtree-SemiBold';
  cursor: pointer;
}

.alert button.destructive {
  color: light-dark(#c4221a, #ff8f87);
}

.camera {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: #17110c;
  object-fit: cover;
}

.camera.torch {
  filter: brightness(1.25);
}

.date-picker {
  display: grid;
  align-self: stretch;
  margin: 24px 16px;
  color: light-dark(#111, #fff);
  color-scheme: light;
  font: 22px/56px 'Figtree-SemiBold';
  text-align: center;
}

/* The build rewrites light-dark(), which then ignores an inline color-scheme. */
.date-picker[data-scheme='dark'] {
  color-scheme: dark;
}

.date-picker > * {
  grid-area: 1 / 1;
  padding: 0 20px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#ececee, #2f3731);
  font: inherit;
}

.date-picker input:not(:focus) {
  opacity: 0;
}

.pager {
  position: relative;
  flex: 1;
  overflow: clip;
}

.pager-page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  user-select: none;
}

/* A horizontal touch reaches the pager, also from inside a scroll view. */
.pager,
.pager * {
  touch-action: pan-y;
}

.pager-page.settling {
  transition: translate 200ms ease-out;
}
