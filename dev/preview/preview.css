@import './fonts.css';
@import './navigation/navigation.css';
@import './views/views.css';
@import './panel/panel.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: 'Figtree-Regular', sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* Phones draw no permanent scroll bar, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

[dir='auto']:is(input, textarea) {
  outline: none;
}
