// The app in German, French and Spanish.
import { expect, test } from '../preview/fixtures';

test('choosing Deutsch in Settings translates the app and its examples', async ({ app }) => {
  await app.open();
  await app.tap('Settings', 'tab');
  await app.select('Language', 'Deutsch');
  await app.tap('Beispiele', 'tab');
  await expect(app.find('button', 'Druckerhöhung starten')).toBeVisible();
});

const PHONE_LOCALES = [
  { locale: 'de-AT', tab: 'Beispiele', run: 'Haus starten', reading: /^Netzbezug: -?\d+,\d\d / },
  { locale: 'fr-FR', tab: 'Exemples', run: 'Lancer Maison', reading: /^Réseau: -?\d+,\d\d / },
  { locale: 'es-ES', tab: 'Ejemplos', run: 'Iniciar Casa', reading: /^De la red: -?\d+,\d\d / },
];

for (const { locale, tab, run, reading } of PHONE_LOCALES) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale });

    test('an example runs in that language, with a decimal comma', async ({ app }) => {
      await app.open();
      await app.tap(tab, 'tab');
      await app.tap(run);
      await expect(app.find('img', reading)).toBeVisible();
    });
  });
}
