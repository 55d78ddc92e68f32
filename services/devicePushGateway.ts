// Only the production entry point imports this file: expo-notifications throws in Expo Go on Android.
import * as Notifications from 'expo-notifications';

import type { PushGateway } from './gateways';

async function requestToken(canPrompt: boolean): Promise<string | null> {
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Kurinji',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.SECRET,
  });
  const permission = canPrompt
    ? await Notifications.requestPermissionsAsync()
    : await Notifications.getPermissionsAsync();
  if (!permission.granted) return null;
  const token = await Notifications.getDevicePushTokenAsync();
  return `${token.type}:${token.data}`;
}

export function createDevicePushGateway(sendTokenToServer: (token: string) => Promise<void>): PushGateway {
  return {
    requestToken,
    register: sendTokenToServer,
    unregister: Notifications.unregisterForNotificationsAsync,
  };
}
