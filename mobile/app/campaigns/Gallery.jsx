import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { DripCard, PostcardCard } from '../../components/campaigns';
import { ShowMore } from '../../components/lists';
import { EmptyState, Grid, QueryState } from '../../components/ui';
import { ReadyMadeDrips } from './drips/ReadyMadeDrips';
import { PostcardLayouts } from './postcards/PostcardLayouts';

const KINDS = {
  drip: {
    Card: DripCard,
    Starters: ReadyMadeDrips,
    grid: { minWidth: 340, maxColumns: 2 },
    icon: 'email-fast-outline',
    title: msg('Follow up without lifting a finger'),
    message: msg(
      'A drip sends your emails and texts, days apart, when someone signs up, cancels or joins the waitlist.',
    ),
  },
  postcard: {
    Card: PostcardCard,
    Starters: PostcardLayouts,
    grid: { minWidth: 290, maxColumns: 3 },
    icon: 'mailbox-outline',
    title: msg('Fill the streets you already drive'),
    message: msg(
      "Design a card, mail it to your customers' neighbors, and see who signs up from it.",
    ),
  },
};

/** The campaigns of one kind, over what a new one can start from. */
export function Gallery({ kind, query, onOpen, onStart }) {
  const { t } = useTranslation();
  const { Card, Starters, grid, icon, title, message } = KINDS[kind];

  return (
    <QueryState query={query}>
      {query.items.length === 0 ? (
        <EmptyState compact icon={icon} title={t(title)} message={t(message)} />
      ) : (
        <Grid {...grid}>
          {query.items.map((campaign) => (
            <Card
              key={campaign.id}
              campaign={campaign}
              onPress={() => onOpen(campaign)}
            />
          ))}
        </Grid>
      )}

      <ShowMore query={query} />
      <Starters onStart={onStart} />
    </QueryState>
  );
}
