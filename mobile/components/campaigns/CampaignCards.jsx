import { TRIGGERS } from '@curbloop/domain/campaigns/drips';
import { useTranslation } from 'react-i18next';

import { usePostcardArt } from '../../hooks/campaigns';
import { Card, Pill, Text } from '../ui';
import { Figures } from './Figures';
import { STATUS_LOOKS, TRIGGER_LOOKS } from './looks';
import { PostcardFace } from './PostcardFace';

const FILLS_CELL = { flexGrow: 1 };

const total = (items, countOf) =>
  items.reduce((sum, item) => sum + countOf(item), 0);

export function DripStatus({ status }) {
  const { t } = useTranslation();
  const { label, tone } = STATUS_LOOKS[status];

  return <Pill label={t(label)} tone={tone} />;
}

export function DripCard({ campaign, onPress }) {
  const { t } = useTranslation();
  const { name, trigger, status, steps, runs } = campaign;

  return (
    <Card
      {...TRIGGER_LOOKS[trigger]}
      title={name}
      subtitle={t(TRIGGERS[trigger].label)}
      aside={<DripStatus status={status} />}
      onPress={onPress}
      style={FILLS_CELL}
    >
      <Figures
        figures={[
          [t('Steps'), steps.length],
          [t('In progress'), runs.running],
          [t('Sent'), total(steps, ({ counts }) => counts.sent)],
        ]}
      />
    </Card>
  );
}

export function PostcardCard({ campaign, onPress }) {
  const { t } = useTranslation();
  const { name, design, photoUrl, batches } = campaign;
  const { draw } = usePostcardArt({ language: design.language, photoUrl });

  return (
    <Card onPress={onPress} style={FILLS_CELL}>
      <PostcardFace drawing={draw(design).front} />
      <Text variant="heading">{name}</Text>

      <Figures
        figures={[
          [t('Batches'), batches.length],
          [t('Cards'), total(batches, ({ cardCount }) => cardCount)],
          [t('Sign-ups'), total(batches, ({ signUpCount }) => signUpCount)],
        ]}
      />
    </Card>
  );
}
