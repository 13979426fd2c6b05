import '@expo/metro-runtime';

import { registerApp } from '@/app/registerApp';

import { DevFrame } from './panel/DevFrame';
import { configureBarcodeDecoder } from './services/barcodeDecoder';
import { devServices } from './services/devServices';

void configureBarcodeDecoder();
registerApp(devServices, { Frame: DevFrame });
