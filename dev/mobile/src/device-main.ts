import { registerApp } from '@tramo/mobile/src/register-app';
import { createDeviceServices } from '@tramo/mobile/src/services/device';
import { Alert } from 'react-native';

import { createScriptedPush } from './scripted-push';

const push = createScriptedPush({
  isAllowed: () => true,
  presentAlert: ({ title, body }, open) =>
    Alert.alert(title, body, [
      { text: 'Dismiss', style: 'cancel' },
      { text: 'Open', onPress: open },
    ]),
});

registerApp({ ...createDeviceServices(), push });
