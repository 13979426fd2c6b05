const en = {
  NSCameraUsageDescription:
    'Toolmuster uses the camera to scan labels and to photograph tools, tasks and cards.',
  NSPhotoLibraryUsageDescription:
    'Toolmuster attaches the photos that you choose to reports, tasks and cards.',
  NSBluetoothAlwaysUsageDescription:
    'Toolmuster listens for Bluetooth tags to find and count tools, only while the app is open.',
  NFCReaderUsageDescription: 'Toolmuster reads and writes the NFC tags on tools.',
  NSLocationWhenInUseUsageDescription:
    'Toolmuster saves where a tool was scanned or heard. It does not track your movements.',
  // App Store validation requires this text, because expo-location links Core Motion.
  NSMotionUsageDescription: 'Toolmuster does not read or store your motion activity.',
};

const es: typeof en = {
  NSCameraUsageDescription:
    'Toolmuster usa la cámara para escanear etiquetas y tomar fotos de herramientas, tareas y tarjetas.',
  NSPhotoLibraryUsageDescription: 'Toolmuster agrega las fotos que elijas a reportes, tareas y tarjetas.',
  NSBluetoothAlwaysUsageDescription:
    'Toolmuster detecta tags Bluetooth para localizar y contar herramientas, solo con la app abierta.',
  NFCReaderUsageDescription: 'Toolmuster lee y graba los tags NFC de las herramientas.',
  NSLocationWhenInUseUsageDescription:
    'Toolmuster guarda dónde se escaneó o detectó una herramienta. No rastrea tus movimientos.',
  NSMotionUsageDescription: 'Toolmuster no lee ni guarda tu actividad física.',
};

/** The texts of the iOS permission prompts by language and Info.plist key. Android supplies its own. */
export const PERMISSION_PROMPTS = { en, es };
