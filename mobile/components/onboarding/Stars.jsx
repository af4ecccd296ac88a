import { useTranslation } from 'react-i18next';

import { Icon, Row, Touchable } from '../ui';

const SCALE = [1, 2, 3, 4, 5];

const Star = ({ isLit, size }) => (
  <Icon
    name={isLit ? 'star' : 'star-outline'}
    tone={isLit ? 'warning' : 'muted'}
    size={size}
  />
);

/** With `onChange`, each star is a choice. */
export function Stars({ value, onChange }) {
  const { t } = useTranslation();

  const nameOf = (count) =>
    t('{{count}} stars', { count, defaultValue_one: '{{count}} star' });

  if (!onChange) {
    return (
      <Row accessible gap="none" role="img" aria-label={nameOf(value)}>
        {SCALE.map((count) => (
          <Star key={count} isLit={count <= value} size={18} />
        ))}
      </Row>
    );
  }

  return (
    <Row
      gap="xs"
      justify="center"
      role="radiogroup"
      aria-label={t('Your rating')}
    >
      {SCALE.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={nameOf(count)}
          aria-checked={count === value}
          feedback="shrink"
          onPress={() => onChange(count)}
        >
          <Star isLit={count <= value} size={46} />
        </Touchable>
      ))}
    </Row>
  );
}
