import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@test/renderScreen';

import manifest from '../../../../package.json';
import { AboutScreen } from '../AboutScreen';
import packageLicenses from '../packageLicenses.json';

it.each([
  'Use your own material',
  'Your courses are private',
  'AI content may contain errors',
  'No guarantee of exam results',
  'No medical advice',
  'Independent of exam bodies',
])('shows the notice "%s"', async (notice) => {
  await renderScreen(<AboutScreen />);

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

it('lists the libraries in a sheet', async () => {
  await renderScreen(<AboutScreen />);

  await pressButton(/App libraries/);

  expect(screen.getByText('react-native-track-player')).toBeOnTheScreen();
});

it('has a licence for every dependency (npm run generate:licenses)', () => {
  expect(Object.keys(packageLicenses)).toEqual(Object.keys(manifest.dependencies).sort());
});
