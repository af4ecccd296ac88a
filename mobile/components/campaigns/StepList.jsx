import { STEP_FIELDS } from '@curbloop/domain/campaigns/drips';
import {
  COMMON_FIELDS,
  renderTemplate,
} from '@curbloop/domain/notices/templates';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Icon, Pill, Row, Stack, Text, Timeline, Touchable } from '../ui';
import { CHANNEL_LOOKS, OUTCOME_LOOKS } from './looks';
import { describeStep } from './words';

function Message({ step, companyName, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const placeholders = Object.entries({ ...COMMON_FIELDS, ...STEP_FIELDS }).map(
    ([name, label]) => [name, `[${t(label)}]`],
  );
  const values = { ...Object.fromEntries(placeholders), companyName };
  const show = (template) =>
    renderTemplate(template, values).replace(/\s+/g, ' ');

  return (
    <Touchable
      aria-label={t('Edit {{name}}', { name: describeStep(step, t) })}
      onPress={onPress}
      style={styles.message}
    >
      <Stack gap="xs" flex>
        {step.channel === 'email' && !!step.subject && (
          <Text variant="label">{show(step.subject)}</Text>
        )}
        <Text numberOfLines={3}>{show(step.template)}</Text>
      </Stack>

      <Icon name="pencil-outline" size={18} tone="muted" />
    </Touchable>
  );
}

function Outcomes({ counts, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  const shown = Object.entries(OUTCOME_LOOKS).filter(
    ([status]) => status === 'sent' || counts[status] > 0,
  );

  return (
    <Touchable onPress={onPress} style={styles.outcomes}>
      <Row gap="xs" wrap style={styles.pills}>
        {shown.map(([status, { label, tone }]) => (
          <Pill
            key={status}
            label={`${t(label)} ${format.number(counts[status])}`}
            tone={counts[status] > 0 ? tone : 'muted'}
          />
        ))}
      </Row>

      <Icon name="chevron-right" size={18} tone="muted" />
    </Touchable>
  );
}

export function StepList({ campaign, companyName, onEdit, onShowOutcomes }) {
  const { t } = useTranslation();

  const items = campaign.steps.map((step) => ({
    ...CHANNEL_LOOKS[step.channel],
    id: step.id,
    title: describeStep(step, t),
    content: (
      <>
        <Message
          step={step}
          companyName={companyName}
          onPress={() => onEdit(step)}
        />
        {campaign.status !== 'draft' && (
          <Outcomes counts={step.counts} onPress={() => onShowOutcomes(step)} />
        )}
      </>
    ),
  }));

  return <Timeline items={items} />;
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  message: {
    flexDirection: 'row',
    gap: space.sm,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  outcomes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingVertical: space.sm,
    marginBottom: -space.sm,
  },
  pills: { flexShrink: 1 },
}));
