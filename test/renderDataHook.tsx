import { renderHook } from '@testing-library/react-native';

import { AppProviders } from '@/components/root/AppProviders';

import type { TestApp } from './createTestApp';
import { advanceTime } from './renderScreen';

export async function renderDataHook<Result>(useData: () => Result, app: TestApp) {
  await app.start();
  const { result } = renderHook(useData, {
    wrapper: (props) => <AppProviders dependencies={app} services={app.services} {...props} />,
  });
  await advanceTime();
  return result;
}
