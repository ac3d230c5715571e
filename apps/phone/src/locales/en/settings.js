export default {
  heading: 'Settings',
  speed: 'Speed',
  appearance: {
    title: 'Appearance',
    label: {
      system: 'System', light: 'Light', dark: 'Dark', highContrast: 'High contrast',
    },
    description: {
      system: 'Light or dark, to match your phone',
      light: 'Dark text on cool white',
      dark: 'Light text on ink navy',
      highContrast: 'White on black, with outlined cards',
    },
  },
  watch: { title: 'Watch and data', syncNow: 'Sync now' },
  yourDataSummary: 'Back up, export',
  health: {
    appleStore: 'Apple Health',
    androidStore: 'Health Connect',
    continue: 'Continue',
    openSettings: 'Open settings',
    failure: '{{store}} didn’t open. Please try again.',
    status: {
      granted: 'Saving workouts',
      undetermined: 'Not set up',
      denied: 'Access is off',
      unavailable: 'Not available',
    },
    advice: {
      granted: 'Your own sessions are saved as squash workouts, with heart rate and calories.',
      undetermined: 'Save your own sessions as squash workouts, with heart rate and calories. You choose what to share on the next screen.',
      denied: 'Your sessions still save here. To add them as squash workouts, give Tinless access in {{store}}.',
      unavailable: 'This phone doesn’t have {{store}}. Your sessions still save here.',
    },
  },
};
