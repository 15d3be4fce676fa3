export default {
  settings: {
    title: 'Settings',
    language: 'Language',
    currency: 'Currency',
    limit: 'Monthly limit',
    limitHint: 'Snoozes past it are recorded, never billed.',
    changeCurrency: 'Switch to {{currency}}',
    laterSnoozesOnly:
      'This applies to later snoozes. Recorded ones keep their amount and currency.',
    alarmsToSwitch: 'Alarms to switch to {{currency}}',
    keepsPledge:
      'Stays at {{amount}} a snooze, and its limit becomes {{limit}}',
    previousPledge: 'Was {{amount}} a snooze',
    newPledge: 'New pledge for {{alarm}}',
  },
  readiness: {
    title: 'Will it ring?',
    rowHint: 'Check your phone and test a ring',
    status: {
      ready: {
        title: 'Ready to ring',
        body: 'Everything that Dawnate can check is in order.',
      },
      uncertain: {
        title: 'It should ring',
        body: 'Fix the points below to be surer.',
      },
      blocked: {
        title: 'Your alarm cannot ring',
        body: 'Fix the points below before you go to sleep.',
      },
    },
    ok: 'OK',
    fix: 'Fix',
    fixNow: 'Fix it now',
    fixCheck: 'Fix: {{check}}',
    check: {
      notifications: {
        title: 'Notifications',
        problem: 'Notifications are off for Dawnate.',
      },
      exactAlarms: {
        title: 'Exact alarms',
        problem: 'Dawnate isn’t allowed to set alarms.',
      },
      fullScreen: {
        title: 'Full-screen alarm',
        problem: 'The alarm can’t open over the lock screen.',
      },
      battery: {
        title: 'Battery optimisation',
        problem: 'Some phones stop optimised apps overnight.',
      },
      alarmVolume: {
        title: 'Alarm volume',
        problem: 'The alarm volume is too low to wake you.',
      },
      silentSwitch: {
        title: 'Silent switch',
        problem:
          'A locked iPhone on silent makes no sound. Switch silent off, or use bedside mode.',
      },
      scheduler: {
        title: 'Scheduling',
        problem: 'Your phone refused to schedule it.',
      },
    },
    testRing: 'Test ring in 10 seconds',
    testRingStarted:
      'It rings in 10 seconds. Lock your phone to try it for real.',
    limits:
      'No alarm can ring while the phone is off, after “Force stop” in Android’s settings, when a battery saver closes the app, or on a locked, muted iPhone outside bedside mode.',
    permissionTitle: 'Let Dawnate wake you',
    permissionBody:
      'Your alarm rings through a notification, so it needs your permission. Dawnate sends no other kind.',
    allow: 'Allow notifications',
    notNow: 'Not now',
  },
  subscription: {
    title: 'Subscription',
    plus: 'Dawnate Plus',
    freePlan: 'Free plan',
    tagline: 'More alarms, and harder to sleep through',
    alarmsTitle: 'Unlimited alarms',
    alarmsHint: 'The free plan has one',
    photoHint: 'Photograph a spot outside the bedroom',
    stepsHint: 'Walk until you are awake',
    donatingIsFree:
      'Donating is free for everyone. Plus never changes where your donations go.',
    subscribe: 'Subscribe · {{price}} a month',
    loadingPrice: 'Getting the price…',
    renewal: 'Renews monthly until you cancel in the store.',
    terms: 'Terms and privacy',
    restore: 'Restore purchase',
    manage: 'Manage',
    welcome: 'Welcome to Dawnate Plus.',
    status: {
      active: {
        title: 'You have Dawnate Plus',
        body: 'Thank you for supporting the app.',
      },
      pending: {
        title: 'Your purchase is pending',
        body: 'Plus starts as soon as the store approves it.',
      },
      failed: {
        title: 'The store didn’t complete that',
        body: 'Your plan hasn’t changed. Please try again.',
      },
      notFound: {
        title: 'No subscription to restore',
        body: 'Check that the store is using the account you subscribed with.',
      },
      unavailable: {
        title: 'The store isn’t available',
        body: 'Your plan hasn’t changed. Check your connection and try again.',
      },
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    privacy: {
      title: 'Privacy',
      local:
        'There is no account, and there are no ads, analytics or tracking. Your alarms, mornings, photos and steps stay on this phone. Only the following leaves it.',
      search:
        'When you look for a charity, our server receives your search words and the country filter. It stores neither.',
      donations:
        'When you send donations, our server and the donation partner receive each charity, amount and currency, and your language. You enter payment details on the partner’s page only.',
      installId:
        'Each request to our server carries a random install id, kept only with your donations, and your IP address, which is not logged.',
      store: 'Dawnate asks your phone’s app store whether you subscribe.',
    },
    terms: {
      title: 'Terms',
      pledges:
        'A pledge is a gift you intend to make. Nothing is charged until you pay on the partner’s page, under the partner’s terms. We take no cut and never hold the money.',
      plus: 'Dawnate Plus is billed monthly by your app store and renews until you cancel it there. It pays for the app and is not a donation.',
      alarms:
        'Ringing depends on your phone and its settings. For a morning you cannot miss, check “Will it ring?” first.',
    },
    credits: {
      title: 'Credits',
      unitedKingdom:
        'Charity Commission for England and Wales, and Charity Commission for Northern Ireland. Contains public sector information licensed under the Open Government Licence v3.0.',
      canada:
        'Canada Revenue Agency. Contains information licensed under the Open Government Licence – Canada.',
      unitedStates: 'US Internal Revenue Service (public domain).',
      fonts:
        'The Inter and Vazirmatn typefaces (SIL Open Font License 1.1), and Material Design Icons (Apache License 2.0).',
    },
  },
};
