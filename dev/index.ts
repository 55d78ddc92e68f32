import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';

import { FakeBillingGateway } from './FakeBillingGateway';
import { FakePushGateway } from './FakePushGateway';
import { DEVELOPMENT_API_PORT, E2E_API_PORT } from './ports';

// The API runs on the computer that serves the bundle, so a phone on the same network finds it.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
// An exported bundle is for the browser tests, whose server runs beside the development one.
const port = process.env.NODE_ENV === 'production' ? E2E_API_PORT : DEVELOPMENT_API_PORT;

registerApp({
  apiUrl: `http://${host}:${port}`,
  billing: new FakeBillingGateway(),
  createPushGateway: (sendTokenToServer) => new FakePushGateway(sendTokenToServer),
});
