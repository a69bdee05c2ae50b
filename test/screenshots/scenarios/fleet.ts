import { createOperator } from '../../support/actors/actors';
import { AMAZE, DZIRE, INNOVA, saveFleet } from '../../support/actors/market';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const operator = await createOperator();
  const page = await openApp({ user: operator });
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  await press('Menu');
  await press('Fleet');
  await page.getByText('No cars yet').waitFor();
  await capture(page, 'noCars');

  await press('Add car');
  await page.getByLabel('Number plate').fill('KA 1');
  await press('Save car');
  await capture(page, 'addCarWithErrors');
  await press('Close');

  await page.getByRole('radio', { name: 'Drivers' }).click();
  await capture(page, 'noDrivers');

  const carModel = 'Force Traveller 3350 Super Deluxe, push-back seats and audio';
  await saveFleet(
    operator,
    [AMAZE, DZIRE, INNOVA, { carType: 'van', carModel, plate: '22 BH 1234 AA' }],
    ['Ravi Kumar', 'Joseph D’Souza', 'ಸುರೇಶ್ ಗೌಡ'],
  );
  await page.getByText('Ravi Kumar').waitFor();
  await capture(page, 'drivers');
  await press(/^Ravi Kumar/);
  await capture(page, 'editDriver');
  await press('Close');

  await page.getByRole('radio', { name: 'Cars' }).click();
  await capture(page, 'cars');
  await press(/^Honda Amaze/);
  await press('Remove car');
  await capture(page, 'removeCar');
};
