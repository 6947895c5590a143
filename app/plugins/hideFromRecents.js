/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads this file as CommonJS. */
const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^( *)super\.onCreate\(.*\)$/m;
const HIDE = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/**
 * Android takes its app switcher picture before JavaScript can cover the screen. FLAG_SECURE would
 * also hide it, but would stop the user from taking a screenshot of a payment's QR code.
 */
module.exports = (config) =>
  withMainActivity(config, (project) => {
    const { contents } = project.modResults;
    if (!ON_CREATE.test(contents)) throw new Error('MainActivity has no onCreate to extend.');
    if (!contents.includes(HIDE)) {
      project.modResults.contents = contents.replace(ON_CREATE, `$&\n$1${HIDE}`);
    }
    return project;
  });
