const STEPS = 'Tap Share, then Add to Home Screen';

export const homeScreen = {
  title: 'Add this app to your Home Screen',
  why: 'Until you do, the browser deletes your work after 7 days without a visit.',
  beforeSetup: `${STEPS}, and carry on there.`,
  invited: 'Choose your password here first. The next screen shows how.',
  openStoreApp: 'Open in the App Store version',
  signedIn: (username: string): string => `${STEPS}, and sign in there as ${username}.`,
  unsent: {
    title: 'Send these from here first',
    body: 'This browser deletes unsent documents after 7 days without a visit, and the app on the Home Screen cannot see them.',
  },
};
