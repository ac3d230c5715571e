export default {
  syncedAt: 'Synced {{time}}',
  arrivedFor: 'New in History for {{names}}',
  failureTitle: 'The last sync didn’t finish',
  state: {
    syncing: 'Syncing…',
    failed: 'Sync failed',
    connected: 'Watch connected',
    unreachable: 'Watch out of reach',
    notInstalled: 'Not on your watch yet',
    notPaired: 'No watch paired',
  },
  advice: {
    syncing: 'Looking for new sessions on your watch, and sending it your players and units.',
    failed: 'Nothing is lost: sessions stay on your watch until they are safely here. Check that this phone has free space.',
    connected: 'Sessions arrive by themselves when you save them. Players, levels, units and learned styles go the other way.',
    unreachable: 'Play on. Sessions wait on your watch and arrive when it is near this phone again.',
    notInstalled: 'Get Tinless from the app store on your watch. It’s free.',
    notPaired: 'Pair your watch with this phone, then get Tinless from the app store on the watch.',
  },
  unreadable: {
    title_one: '{{count, number}} session couldn’t be read',
    title_other: '{{count, number}} sessions couldn’t be read',
    body_one: 'It stays on your watch, and your other sessions sync as usual.',
    body_other: 'They stay on your watch, and your other sessions sync as usual.',
  },
  newerVersion: {
    title_one: 'Update Tinless to see {{count, number}} session',
    title_other: 'Update Tinless to see {{count, number}} sessions',
    body: 'Your watch has a newer version than this phone. It keeps everything until you update.',
  },
  outdatedWatch: {
    title: 'Update Tinless on your watch',
    body: 'It had an older version when it last synced. Its sessions still arrive, but it won’t get your players, settings or drills until you update it and open it once.',
  },
  dismiss: 'Dismiss',
};
