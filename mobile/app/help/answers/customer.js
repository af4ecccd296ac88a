import { msg } from '@curbloop/domain/language';

export const CUSTOMER_TOPICS = [
  {
    title: msg('Your visits'),
    answers: [
      {
        question: msg('How do I get ready for a clean?'),
        answer: msg(
          'Leave your bins out, empty, where you told us they stand. If there is a gate or a dog, add that for the driver.',
        ),
        screen: 'Account',
        params: { edit: 'placement' },
      },
      {
        question: msg('Can I move or skip a visit?'),
        answer: msg(
          'Yes. Until 6 pm the day before, you can skip it or move it to one of the next four service days. After that, send us a message.',
        ),
        screen: 'Visits',
      },
      {
        question: msg('What time will the truck come?'),
        answer: msg(
          'There is no set time. On the day, once the driver has the route, Home shows how many stops are ahead of yours.',
        ),
      },
      {
        question: msg("What if I'm not happy with a clean?"),
        answer: msg(
          'Send us a message, with a photo if you can. It goes straight to the office.',
        ),
        screen: 'Messages',
      },
    ],
  },
  {
    title: msg('Paying'),
    answers: [
      {
        question: msg('When do I pay?'),
        answer: msg(
          'After each visit is done, or ahead of each month if your plan is billed monthly. Your Wallet keeps every invoice and receipt.',
        ),
        screen: 'Wallet',
      },
      {
        question: msg('My card was declined. What now?'),
        answer: msg(
          'Save another card, which is tried at once, or choose Pay now. We also try again after 1, 3 and 7 days. If those fail, visits pause until it is paid.',
        ),
        screen: 'Wallet',
        needs: 'billing',
      },
      {
        question: msg('How do gift cards and credit work?'),
        answer: msg(
          'Redeem a gift code in your Wallet. Each invoice is paid from gift money first, then from credit. Neither expires.',
        ),
        screen: 'Wallet',
        params: { redeem: '1' },
      },
      {
        question: msg('When do I get credit for a referral?'),
        answer: msg(
          'Once a friend who joined with your link or code has paid their first invoice. It goes toward your next one.',
        ),
        screen: 'Refer',
      },
    ],
  },
  {
    title: msg('Your plan'),
    answers: [
      {
        question: msg('How do I add a bin or change my plan?'),
        answer: msg(
          'Both are in Account. You see the new price before anything changes.',
        ),
        screen: 'Account',
      },
      {
        question: msg('How do I pause or cancel?'),
        answer: msg(
          'In Account, at any time. A pause can end by itself on a day that you choose. Cancelling calls off every coming visit.',
        ),
        screen: 'Account',
      },
      {
        question: msg("I'm moving. Can my plan come with me?"),
        answer: msg(
          "Yes, if we serve the new address. Check it under Change address. If we don't, you can end your plan and join the waitlist.",
        ),
        screen: 'Account',
        params: { edit: 'address' },
      },
      {
        question: msg('How do I stop texts?'),
        answer: msg(
          'Reply STOP to one, or turn them off in Account. Your visits carry on.',
        ),
        screen: 'Account',
        params: { edit: 'consent' },
        needs: 'sms',
      },
      {
        question: msg('How do I delete my account?'),
        answer: msg(
          'At the bottom of Account, once nothing is owed. Your plan ends and your details are erased. Invoices stay in our books without your name.',
        ),
        screen: 'Account',
      },
    ],
  },
];
