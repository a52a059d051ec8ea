export const journal = {
  journal: {
    pages: {
      visitor: 'Visitors',
      fact: 'Facts',
      sticker: 'Stickers',
    },
    records: 'My record visitors',
    record: { biggest: 'Biggest', nearest: 'Nearest', fastest: 'Fastest' },
    following: 'Following',
    showAll: 'Show all {{total, number}}',
    showFewer: 'Show fewer',
    days: {
      today: 'Today',
      yesterday: 'Yesterday',
      monday: 'Monday',
      tuesday: 'Tuesday',
      wednesday: 'Wednesday',
      thursday: 'Thursday',
      friday: 'Friday',
      saturday: 'Saturday',
      sunday: 'Sunday',
    },
    empty: {
      visitor: {
        title: 'No visitors yet',
        note: 'Tap a visitor on the Radar to keep it here.',
      },
      fact: {
        title: 'No facts yet',
        note: 'Finish a mission to learn one.',
      },
      sticker: {
        title: 'No stickers yet',
        note: 'Win an Earth Shield level or finish a book to get one.',
      },
    },
    line: 'Your Journal keeps all that you have found.',
    unreadable: 'We can’t open your Journal just now.',
    decorate: 'Decorate',
    done: 'Done',
    howToDecorate: 'Pick one, then tap a card.',
    lockedNote: 'You can still collect visitors, facts and stickers!',
    decorations: {
      heart: 'Heart',
      crown: 'Crown',
      bow: 'Bow',
      flower: 'Flower',
      rainbow: 'Rainbow',
      balloon: 'Balloon',
    },
  },
};
