import '@expo/metro-runtime';
// Installs the loader of `import()`, which the barcode decoder needs before `registerApp` evaluates Expo.
import 'expo';

import { registerApp } from '@/app/registerApp';

import { DevFrame } from './panel/DevFrame';
import { configureBarcodeDecoder } from './services/barcodeDecoder';
import { devServices } from './services/devServices';

void configureBarcodeDecoder();
registerApp(devServices, { Frame: DevFrame });
