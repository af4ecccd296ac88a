import { Fragment, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { Touchable } from '../controls/Touchable';
import { Icon } from './Icon';
import { Text } from './Text';
import { useInk } from './useInk';

function Circle({ number, isDone, isFilled }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = useInk('brand');
  const onInk = use(OnHeaderContext) ? colors.headerBrand : colors.onBrand;

  return (
    <View
      style={[
        styles.circle,
        { borderColor: ink },
        isFilled && { backgroundColor: ink },
      ]}
    >
      {isDone ? (
        <Icon name="check" size={18} color={onInk} />
      ) : (
        <Text
          variant="label"
          color={isFilled ? onInk : ink}
          allowFontScaling={false}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

export function WizardSteps({ steps, current, skipped = [], onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = useInk('brand');

  return (
    <View style={styles.steps}>
      {steps.map((name, index) => {
        const number = index + 1;
        const isPassed = index < current;
        const isDone = isPassed && !skipped.includes(index);
        const label = t('Step {{number}} of {{total}}: {{name}}', {
          number,
          total: steps.length,
          name,
        });
        const circle = (
          <Circle
            number={number}
            isDone={isDone}
            isFilled={isDone || index === current}
          />
        );

        return (
          <Fragment key={name}>
            {index > 0 && (
              <View
                style={[
                  styles.line,
                  { backgroundColor: ink },
                  index > current && styles.ahead,
                ]}
              />
            )}

            {isPassed && onSelect ? (
              <Touchable
                aria-label={label}
                onPress={() => onSelect(index)}
                style={styles.step}
              >
                {circle}
              </Touchable>
            ) : (
              <View
                accessible
                role="img"
                aria-label={label}
                aria-current={index === current ? 'step' : undefined}
                style={styles.step}
              >
                {circle}
              </View>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  step: { padding: 6, borderRadius: radius.round },
  circle: {
    width: 32,
    height: 32,
    borderRadius: radius.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flexShrink: 1, width: 36, height: 2, borderRadius: 1 },
  ahead: { opacity: 0.5 },
}));
