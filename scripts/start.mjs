import { installDependencies, run } from './run.mjs';

installDependencies();
console.log(`
The QR code needs Expo Go for SDK 57. The stores have another one.
  Android: install it from https://expo.dev/go
  iPhone:  install it from https://sign.expo.dev. It needs an Expo account, only for trying the app:
           sign in to Expo Go, run "npx expo login", then "EXPO_OFFLINE=0 npm start".
`);
run('expo', ['start', '--go', ...(process.stdout.isTTY ? ['--web'] : []), ...process.argv.slice(2)]);
