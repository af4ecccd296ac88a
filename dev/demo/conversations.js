/** What the demo's people say: `[minutes ago, who, text, extras]`. */

const HOUR = 60;
const DAY = 24 * HOUR;

export const TEAM_TALK = {
  office: [
    [DAY + 40, 'Dana', 'The Oakhurst HOA wants a quote for 40 homes.'],
    [
      DAY + 31,
      'Priya',
      'Sending it today. They are all in one zone.',
      { like: ['Dana'] },
    ],
  ],

  drivers: [
    [2 * DAY, 'Theo', 'Best place to refill on the east side?'],
    [
      2 * DAY - 6,
      'Elena',
      'The hydrant meter behind the depot is quicker than it looks.',
      { like: ['Theo', 'Marcus'] },
    ],
  ],

  everyone: [
    [
      3 * DAY,
      'Dana',
      'Empty the gray water at the depot before you clock out.',
      { pinned: true, done: ['Marcus', 'Elena', 'Theo'] },
    ],
    [
      DAY + 95,
      'Elena',
      'First clean in three years, they said.',
      { photo: 'after', love: ['Dana', 'Priya'], laugh: ['Theo'] },
    ],
    [
      DAY + 88,
      'Dana',
      'That one is going on the postcards.',
      { isReply: true },
    ],
    [
      3 * HOUR,
      'Dana',
      'Cold night ahead. Drain the hoses and park indoors.',
      { kind: 'announcement', acknowledged: ['Priya', 'Elena', 'Theo'] },
    ],
    [
      52,
      'Theo',
      'Road crew on the bridge, so go around by the school.',
      { like: ['Elena'] },
    ],
    [14, 'Elena', 'Down to my last jug of deodorizer.', { isUnread: true }],
    [
      13,
      'Elena',
      '@Dana Whitfield can we order more before Monday?',
      { isUnread: true },
    ],
  ],
};

export const GROUP = {
  name: 'Saturday crew',
  people: ['Dana', 'Marcus', 'Theo'],
  talk: [
    [4 * DAY, 'Dana', 'Who can cover the farmers market stall on Saturday?'],
    [4 * DAY - 20, 'Marcus', 'I can do the morning.', { love: ['Dana'] }],
  ],
};

export const DIRECT = {
  people: ['Dana', 'Marcus'],
  talk: [
    [DAY + 200, 'Marcus', 'Could I leave at 2 next Thursday? Dentist.'],
    [
      DAY + 190,
      'Dana',
      "Of course. I'll give your last stops to Theo.",
      { like: ['Marcus'] },
    ],
  ],
};

/** The first is the test customer's. */
export const CUSTOMER_TALK = [
  [
    [
      65,
      'customer',
      'Can you do the recycling bin too next time?',
      { photo: 'before' },
    ],
    [
      50,
      'Priya',
      "Happy to! Add it under Account, or say the word and I'll do it.",
      { like: ['customer'] },
    ],
  ],
  [
    [2 * DAY, 'customer', 'They smell brand new. Thank you!'],
    [2 * DAY - 25, 'Dana', 'Thank you! We will tell the crew.'],
  ],
  [
    [
      95,
      'customer',
      "We're moving across town next month. Can we keep our plan?",
    ],
    [
      80,
      'Priya',
      'Their new ZIP may be outside our zones. Checking first.',
      { kind: 'note' },
    ],
  ],
  [
    [
      9,
      'customer',
      'Will you still come if it rains?',
      { channel: 'sms', isUnread: true },
    ],
  ],
];
