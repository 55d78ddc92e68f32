import '@expo/metro-runtime';

import { registerApp } from './registerApp';
import { createDevicePushGateway } from './services/devicePushGateway';
import { unavailableBillingGateway } from './services/gateways';

registerApp({
  // metro.config.js refuses to bundle unless this is an HTTPS address.
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, ''),
  billing: unavailableBillingGateway,
  createPushGateway: createDevicePushGateway,
});
