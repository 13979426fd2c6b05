import '@expo/metro-runtime';
// Installs the loader of `import()`, which the barcode decoder needs before `registerApp` evaluates Expo.
import 'expo';

import { registerApp } from '@/app/registerApp';
import { loadSoundPlayers } from '@/services/feedback/playFeedback';

import { DevFrame } from './panel/DevFrame';
import { configureBarcodeDecoder } from './services/barcodeDecoder';
import { devServices } from './services/devServices';

void configureBarcodeDecoder();
// A browser downloads the sounds, which it could not do once the signal is cut.
loadSoundPlayers();
registerApp(devServices, { Frame: DevFrame });
