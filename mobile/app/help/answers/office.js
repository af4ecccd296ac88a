import { msg } from '@curbloop/domain/language';

export const OFFICE_TOPICS = [
  {
    title: msg('Routes and visits'),
    answers: [
      {
        question: msg('How do I plan a day?'),
        answer: msg(
          'In Routes, choose Auto-assign, Optimize, then Publish. Drivers see nothing until you publish.',
        ),
        screen: 'Routes',
      },
      {
        question: msg('What do I do about weather or a holiday?'),
        answer: msg(
          'In Calendar, move the day, or add a closure that runs a week a day late or drops its visits. You see who is affected first, and each customer gets one notice.',
        ),
        screen: 'Calendar',
      },
      {
        question: msg("Why can't a customer reschedule?"),
        answer: msg(
          'Their cutoff is 6 pm the day before. You have none: open the visit and choose Move.',
        ),
      },
      {
        question: msg('Why does a route zigzag?'),
        answer: msg(
          "Usually some pins are approximate. Choose Fix on the truck's card, then optimize again. Optimize works from straight lines, so it doesn't know rivers or one-way streets.",
        ),
        screen: 'Routes',
      },
    ],
  },
  {
    title: msg('Customers and billing'),
    answers: [
      {
        question: msg('How do I pause or cancel a customer?'),
        answer: msg(
          'Open the customer, and choose Pause or Cancel plan. A pause can end by itself on a day that you pick.',
        ),
        screen: 'Customers',
      },
      {
        question: msg('How do I message many customers at once?'),
        answer: msg(
          'In Customers, filter the list, choose Select, then Select all and Message. Each gets it in their own thread.',
        ),
        screen: 'Customers',
      },
      {
        question: msg('What happens when a card is declined?'),
        answer: msg(
          'The plan goes past due, and the card is tried again after 1, 3 and 7 days. If the last try fails, the plan pauses until the invoice is paid.',
        ),
        screen: 'Billing',
        needs: 'billing',
      },
      {
        question: msg('How do I record cash or a check?'),
        answer: msg(
          'Open the invoice and record the payment. It can be a part of what is due, and anything extra becomes credit.',
        ),
        screen: 'Billing',
      },
      {
        question: msg("Why didn't a customer get a text?"),
        answer: msg(
          "Texts go only to a number that agreed to them. After a STOP, the office can't turn them back on: the customer replies START. Their thread shows what became of each one.",
        ),
        screen: 'Messages',
        needs: 'sms',
      },
    ],
  },
];

export const OWNER_TOPICS = [
  {
    title: msg('Running the company'),
    answers: [
      {
        question: msg('How do I bring my customers over?'),
        answer: msg(
          'Import a CSV or Excel file, and check the preview. Importing sends and charges nothing: reminders and monthly billing start on the go-live date that you pick.',
        ),
        screen: 'Import',
      },
      {
        question: msg('How do I raise my prices?'),
        answer: msg(
          'Editing a plan affects only new sign-ups. For existing customers, add a price change, which tells them 7 to 30 days ahead.',
        ),
        screen: 'PriceChanges',
      },
      {
        question: msg('How do I refund someone or give credit?'),
        answer: msg(
          "Open the paid invoice and choose Refund. Give credit is on the customer's Billing tab.",
        ),
        screen: 'Billing',
      },
      {
        question: msg('How do I get more customers on the same streets?'),
        answer: msg(
          'In Campaigns, design a postcard and make a batch for Neighbors. It needs your county address file, and its QR code shows which sign-ups it brought.',
        ),
        screen: 'Campaigns',
      },
      {
        question: msg('How do I add a driver or office staff?'),
        answer: msg(
          'In Staff, choose Invite. They get an email with a link to choose a password.',
        ),
        screen: 'Staff',
      },
      {
        question: msg('What can staff and drivers do?'),
        answer: msg(
          'Staff run customers, routes and messages, and record payments. Drivers see only their own routes, with no prices. Only you change plans, refund, give credit and manage the team.',
        ),
        screen: 'Staff',
      },
      {
        question: msg('What do I give my accountant?'),
        answer: msg(
          'Billing exports invoices, payments, refunds, sales tax, aging and unspent gift money as spreadsheets.',
        ),
        screen: 'Billing',
      },
    ],
  },
];
