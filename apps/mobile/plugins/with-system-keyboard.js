const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = 'var window: UIWindow?';
const METHOD = `func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier identifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    return identifier != .keyboard
  }`;

/** A third-party iOS keyboard can record recovery words, and can be refused only for the whole app. */
module.exports = function withSystemKeyboard(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { modResults: delegate } = delegateConfig;
    if (!delegate.contents.includes(ANCHOR)) throw new Error(`AppDelegate does not contain "${ANCHOR}"`);
    if (!delegate.contents.includes(METHOD)) {
      delegate.contents = delegate.contents.replace(ANCHOR, `${ANCHOR}\n\n  ${METHOD}`);
    }
    return delegateConfig;
  });
};
