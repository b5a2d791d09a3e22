import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { StoredValue } from '../StoredValue';

const storedSettings = new StoredValue('settings', z.object({ speed: z.number() }));

it('reads what was written', async () => {
  await storedSettings.writeValue({ speed: 1.5 });

  expect(await storedSettings.readValue()).toEqual({ speed: 1.5 });
});

it.each(['{"speed":"fast"}', '{"speed":1'])('reads %s as absent', async (json) => {
  await AsyncStorage.setItem('rehear.v1.settings', json);

  expect(await storedSettings.readValue()).toBeUndefined();
});
