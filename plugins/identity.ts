/** The iOS bundle id and the Android package. The widget extension adds `.widget`. */
export const BUNDLE_ID = 'scot.stramash.app';

/** The storage that the iOS app shares with its widgets. */
export const APP_GROUP = `group.${BUNDLE_ID}`;

/** Signs both iOS targets. */
export const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;

/** Raise it for every upload to either store. */
export const BUILD_NUMBER = 1;
