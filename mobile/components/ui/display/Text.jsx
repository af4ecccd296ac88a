import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { useInk } from './useInk';

const InsideTextContext = createContext(false);

/** Text inside other text keeps the outer size and colour unless it sets its own. */
export function Text({
  variant,
  tone,
  color,
  align,
  flex,
  level,
  style,
  children,
  ...rest
}) {
  const styles = useStyles();
  const ink = useInk(tone);
  const isInner = use(InsideTextContext);
  const heading = level && { role: 'heading', 'aria-level': level };

  const text = (
    <NativeText
      maxFontSizeMultiplier={2}
      {...heading}
      {...rest}
      style={[
        !isInner && styles.body,
        styles[variant],
        (!isInner || tone || color) && { color: color ?? ink },
        align && { textAlign: align },
        flex ? styles.flex : styles.shrink,
        style,
      ]}
    >
      {children}
    </NativeText>
  );

  if (typeof children !== 'object') return text;

  return <InsideTextContext value>{text}</InsideTextContext>;
}

const useStyles = makeStyles(({ type }) => ({
  ...type,
  flex: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
}));
