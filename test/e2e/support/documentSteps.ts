import type {Browser, Locator} from '@playwright/test';
import type {PreviewApp} from './PreviewApp';

const POLICY_PAGE = `
  <h1>Certificado de seguro de responsabilidad civil del cazador</h1>
  <p>Mutua Ejemplo de Seguros</p>
  <p>Nº de póliza: RC-7710452</p>
  <p>Asegurado: Antonio Ejemplo Ruiz</p>
  <p>Fecha de efecto: 01/01/2027</p>
  <p>Fecha de vencimiento: 31/12/2027</p>`;

const CONDITIONS_PAGE = `
  <h2>Condiciones generales</h2>
  <p>${'Este texto es una muestra y carece de valor. '.repeat(30)}</p>`;

/** Prints a real PDF: an insurance certificate, followed by its conditions. */
export async function printPolicyPdf(browser: Browser, pageCount: number) {
  const pages = [POLICY_PAGE, ...Array(pageCount - 1).fill(CONDITIONS_PAGE)];
  const page = await browser.newPage();
  await page.setContent(
    `<style>
      body {font: 16px/1.6 sans-serif}
      section {padding: 60px}
      section + section {break-before: page}
    </style>
    ${pages.map(html => `<section>${html}</section>`).join('')}`,
  );
  const buffer = await page.pdf({format: 'A4'});
  await page.close();
  return {name: 'poliza.pdf', mimeType: 'application/pdf', buffer};
}

/** A button of the screen on top. */
export function getButton(app: PreviewApp, name: string | RegExp): Locator {
  return app.screen.getByRole('button', {name, exact: true});
}

/** Presses each button in turn. */
export async function pressButtons(
  app: PreviewApp,
  ...names: (string | RegExp)[]
) {
  for (const name of names) {
    await getButton(app, name).click();
  }
}
