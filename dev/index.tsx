import Constants from 'expo-constants';

import { createDeviceDependencies } from '@/adapters/createDeviceDependencies';
import { registerApp } from '@/registerApp';

import { consoleErrorReporter } from './consoleErrorReporter';
import { DeviceFakeStore } from './DeviceFakeStore';
import { FakeBilling } from './FakeBilling';
import { API_PORT } from './ports';

// On a phone, localhost is the phone. The API runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const apiUrl = `http://${hostname}:${API_PORT}`;

registerApp({
  ...createDeviceDependencies({ apiUrl, errorReporter: consoleErrorReporter }),
  billing: new FakeBilling(new DeviceFakeStore()),
});
