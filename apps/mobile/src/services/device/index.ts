import AsyncStorage from '@react-native-async-storage/async-storage';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, Linking } from 'react-native';

import { camera } from './camera';
import { parseConfig, readBuildSettings } from './config';
import { connectivity } from './connectivity';
import { DatePicker } from './date-picker';
import { deviceUnlock } from './device-unlock';
import { filePicker } from './file-picker';
import { files } from './files';
import { push } from './push';
import { random } from './random';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    config: parseConfig(readBuildSettings()),
    storage: AsyncStorage,
    secureStorage,
    deviceUnlock,
    random,
    connectivity,
    camera,
    filePicker,
    files,
    sharing,
    DatePicker,
    push,
    screenCapture: { prevent: preventScreenCaptureAsync, allow: allowScreenCaptureAsync },
    setColorScheme: Appearance.setColorScheme,
    openSystemSettings: () => Linking.openSettings(),
  };
}
