import { useState } from 'react';

import { makeStyles } from '../../hooks/ui';
import { Button, Icon, Row, Stack, Text, Touchable } from '../ui';

/** A question that unfolds to its answer, and to an `action` if it has one. */
export function AnswerRow({ question, answer, action }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        feedback="fill"
        style={styles.question}
        onPress={() => setOpen(!isOpen)}
      >
        <Text flex variant={isOpen ? 'strong' : 'lead'}>
          {question}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>

      {isOpen && (
        <Stack style={styles.answer}>
          <Text>{answer}</Text>

          {action && (
            <Row>
              <Button variant="tinted" size="small" {...action} />
            </Row>
          )}
        </Stack>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  answer: { padding: space.lg, paddingTop: space.sm },
}));
