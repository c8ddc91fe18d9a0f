/**
 * A wide window shows the side panel, and loads this page again in a
 * phone-sized frame, so that the app measures a phone's window.
 */
const wideWindowQuery = matchMedia('(min-width: 800px)');
const container = document.getElementById('root') as HTMLElement;

wideWindowQuery.addEventListener('change', () => location.reload());

if (wideWindowQuery.matches) {
  import('./panel/startPanel').then(({startPanel}) => startPanel(container));
} else {
  import('./startApp').then(({startApp}) => startApp(container));
}
