const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const STATEMENT =
  'if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)';

/** Android can take the app switcher's image before JavaScript has drawn the cover, so that image is disabled. */
module.exports = function withRecentsCover(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults: activity } = activityConfig;
    if (!activity.contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain "${ANCHOR}"`);
    if (!activity.contents.includes(STATEMENT)) {
      activity.contents = activity.contents.replace(ANCHOR, `${ANCHOR}\n    ${STATEMENT}`);
    }
    return activityConfig;
  });
};
