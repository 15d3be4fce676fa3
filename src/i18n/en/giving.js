export default {
  charities: {
    choose: 'Choose a charity',
    search: 'Search by name or number',
    clear: 'Clear search',
    country: 'Country',
    allCountries: 'All countries',
    default: 'Default',
    chosen: 'Chosen',
    defaultSet: '{{charity}} is now the default for new alarms.',
    pledgesMoved:
      'These pledges, and later ones from the same alarms, go to {{charity}}.',
    unpayable: 'Can no longer receive donations',
    offline: {
      title: 'Charity search needs a connection',
      body: 'Until then, you can pick a charity you have chosen before.',
    },
    failed: {
      title: 'Charities could not be loaded',
      body: 'Check your connection and try again.',
    },
    noResults: {
      title: 'No charities found',
      body: 'Try fewer words, another country or the registration number.',
    },
    noSaved: {
      title: 'No saved charities to show',
      body: 'Your alarms still ring, and their pledges wait for your choice.',
    },
  },
  country: {
    AE: 'United Arab Emirates',
    CA: 'Canada',
    EG: 'Egypt',
    GB: 'United Kingdom',
    MA: 'Morocco',
    QA: 'Qatar',
    SA: 'Saudi Arabia',
    TR: 'Türkiye',
    US: 'United States',
  },
  account: {
    unsent: 'Pledged, not yet sent',
    nothingToSend: 'Nothing to send. Your snoozes add up here.',
    waitingForCharity: 'Waiting for a charity',
    unassigned: 'Decide where {{amount}} should go',
    unpayableCharity: '{{charity}} can no longer be paid. Move its {{amount}}.',
    send: 'Send donations',
    paymentNote:
      'One payment on our partner’s secure page. We take no cut and never see your card.',
    monthLimit: '{{month}} limit',
    ofLimit: 'of {{limit}}',
    donationsMade: 'Donations made',
    givenSoFar: 'Given so far: {{amount}}',
    noDonations: 'No donations yet',
    noDonationsHint: 'Receipts appear here once you send your pledges.',
    showMore: 'Show older donations',
    copy: 'Copy',
    copyReference: 'Copy receipt reference {{reference}}',
    copied: 'Receipt reference copied.',
    verify: 'Verify',
    verifyReference: 'Verify receipt {{reference}}',
    linkFailed: 'That page could not be opened.',
  },
  checkout: {
    stage: {
      open: {
        title: 'Awaiting confirmation',
        body: 'These pledges are held for this payment, so they can’t be paid twice.',
      },
      processing: {
        title: 'Bank payment under way',
        body: 'It can take up to two weeks. There is nothing you need to do.',
      },
      cancelling: {
        title: 'Cancelling',
        body: 'These pledges are released as soon as our partner confirms.',
      },
    },
    resume: 'Resume',
    notice: {
      paid: {
        title: 'Thank you!',
        body: 'Your snoozes just became a gift of {{amount}}. The receipt is below.',
      },
      cancelled: {
        title: 'Payment cancelled',
        body: 'Nothing was charged. Send your pledges whenever you like.',
      },
      failed: {
        title: 'The payment didn’t go through',
        body: 'Nothing was charged, and your pledges are unpaid again.',
      },
      belowMinimum: {
        title: 'Not quite enough to send yet',
        body: 'Our partner’s minimum payment is {{amount}}. Your pledges will wait until they reach it.',
      },
      charityUnavailable: {
        title: 'One charity can no longer be paid',
        body: 'Nothing was charged. Choose another charity for its pledges.',
      },
      currencyUnsupported: {
        title: 'Our partner can’t take this currency yet',
        body: 'Nothing was charged, and your pledges are kept.',
      },
      offline: {
        title: 'You’re offline',
        body: 'Payments need a connection. Your pledges are safe until you’re back online.',
      },
      unreachable: {
        title: 'We couldn’t reach the payment service',
        body: 'Try again in a moment. You won’t be charged twice.',
      },
      unsaved: {
        title: 'The payment is on hold',
        body: 'It could not be saved on your phone. Free some space, then try again.',
      },
    },
  },
};
