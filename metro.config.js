const { getDefaultConfig } = require('expo/metro-config');

if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// address. For development, run `npm run dev`.');
}

module.exports = getDefaultConfig(__dirname);
