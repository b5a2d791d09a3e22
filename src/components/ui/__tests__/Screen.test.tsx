import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StatusBar } from 'react-native';

import { ThemeScope } from '@/theme/ThemeScope';
import { renderScreen } from '@test/renderScreen';

import { Screen } from '../Screen';

it.each([
  [false, 'dark-content'],
  [true, 'light-content'],
])('in a scope with filled %s sets the status bar to %s', async (filled, expected) => {
  await renderScreen(
    <ThemeScope filled={filled}>
      <Screen>{null}</Screen>
    </ThemeScope>,
  );

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expected);
});

it('does not set the status bar while another screen covers it', async () => {
  await renderScreen(<Screen>{null}</Screen>);

  act(() => router.push('/player'));

  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});
