import { msg } from '@curbloop/domain/language';

export const DRIVER_TOPICS = [
  {
    title: msg('On the route'),
    answers: [
      {
        question: msg("Why can't I see my route?"),
        answer: msg(
          'A route shows once the office publishes it, and you are notified when they do.',
        ),
        screen: 'Today',
      },
      {
        question: msg('How do I work a stop?'),
        answer: msg(
          'Navigate opens your maps app. At the curb choose Start, take a before or an after photo, then choose Complete.',
        ),
        screen: 'Today',
      },
      {
        question: msg("Why won't a stop complete?"),
        answer: msg(
          "It needs at least one photo. If the app can't use the camera, choose one from your library.",
        ),
      },
      {
        question: msg("What if the bins aren't out?"),
        answer: msg(
          'Open the stop. Tell the office lets them reach the customer, Come back later makes it your last stop, and Skip leaves it out with a reason.',
        ),
      },
      {
        question: msg('What if I completed or skipped the wrong stop?'),
        answer: msg(
          'Choose Undo within 5 seconds. Later, open a skipped stop in Finished and choose Clean it after all. Only the office can reopen a completed one.',
        ),
        screen: 'Finished',
      },
      {
        question: msg('What happens with no signal?'),
        answer: msg(
          "Keep working. Stops, photos and messages are saved on your phone while you are offline, and are sent in order when you're back.",
        ),
        screen: 'Outbox',
      },
      {
        question: msg('When is my location shared?'),
        answer: msg(
          'Between Start shift and End shift, and only with the office. Customers see how many stops are ahead, never the truck. With location off, your shift still starts.',
        ),
      },
    ],
  },
];
