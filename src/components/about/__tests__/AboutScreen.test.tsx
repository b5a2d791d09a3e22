import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@test/renderScreen';

import manifest from '../../../../package.json';
import { AboutScreen } from '../AboutScreen';
import packageLicenses from '../packageLicenses.json';

it('shows the notices', async () => {
  await renderScreen(<AboutScreen />);

  expect(screen.getByText('No medical advice')).toBeOnTheScreen();
});

it('lists the libraries in a sheet', async () => {
  await renderScreen(<AboutScreen />);

  await pressButton(/App libraries/);

  expect(screen.getByText('react-native-track-player')).toBeOnTheScreen();
});

it('has a licence for every dependency (npm run generate:licenses)', () => {
  expect(Object.keys(packageLicenses)).toEqual(Object.keys(manifest.dependencies).sort());
});
