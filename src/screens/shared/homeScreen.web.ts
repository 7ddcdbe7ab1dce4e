/**
 * Only Apple's browsers have `standalone`. Outside the Home Screen they delete a site's storage
 * after seven days without a visit, and the app on the Home Screen has a storage of its own.
 * A Mac, which has no Home Screen, has no touch screen either.
 */
export const needsHomeScreen =
  'standalone' in navigator && navigator.standalone === false && navigator.maxTouchPoints > 0;
