import {defineConfig} from '@playwright/test';
import {createBaseConfig} from './test/e2e/support/config';

const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig({
  ...createBaseConfig({name: 'screenshots', previewPort: 5175}),
  projects: VIEWPORTS.flatMap(viewport =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${viewport.width}-${colorScheme}`,
      use: {viewport, colorScheme, deviceScaleFactor: 2},
    })),
  ),
});
