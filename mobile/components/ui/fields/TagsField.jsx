import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../styles';
import { Chip } from '../controls/Chips';
import { IconButton } from '../controls/IconButton';
import { Stack } from '../layout/Stack';
import { formField } from './formField';
import { TextField } from './TextField';

const MOST_SUGGESTIONS = 6;

const has = (tags, tag) =>
  tags.some((other) => other.toLowerCase() === tag.toLowerCase());

const withAdded = (tags, typed) =>
  typed
    .map((tag) => tag.trim())
    .reduce((all, tag) => (!tag || has(all, tag) ? all : [...all, tag]), tags);

/** The tag being typed is already in the value, so saving never drops it. */
export const TagsField = formField(function TagsField({
  value,
  onChange,
  suggestions = [],
  separator = /[,;\n]/,
  disabled,
  ...field
}) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState({ text: '', isHeld: false });

  const all = value ?? [];
  const isHeld = draft.isHeld && all.at(-1) === draft.text.trim();
  const tags = isHeld ? all.slice(0, -1) : all;
  const text = draft.isHeld && !isHeld ? '' : draft.text;

  const offered = suggestions
    .filter(
      (tag) =>
        !has(tags, tag) &&
        tag.toLowerCase().includes(text.trim().toLowerCase()),
    )
    .slice(0, MOST_SUGGESTIONS);

  function update(finished, unfinished) {
    const next = withAdded(finished, [unfinished]);

    setDraft({ text: unfinished, isHeld: next.length > finished.length });
    onChange(next);
  }

  function type(typed) {
    const parts = typed.split(separator);

    update(withAdded(tags, parts.slice(0, -1)), parts.at(-1).trimStart());
  }

  const add = (tag) => update(withAdded(tags, [tag]), '');
  const remove = (tag) =>
    update(
      tags.filter((other) => other !== tag),
      text,
    );

  return (
    <Stack gap="xs">
      <TextField
        autoCapitalize="none"
        autoComplete="off"
        {...field}
        value={text}
        onChange={type}
        disabled={disabled}
        blurOnSubmit={false}
        onSubmitEditing={() => add(text)}
        trailing={
          !!text && (
            <IconButton
              icon="plus-circle"
              tone="brand"
              label={t('Add')}
              onPress={() => add(text)}
            />
          )
        }
      />

      {tags.length + offered.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('Remove {{name}}', { name: tag })}
              trailingIcon="close"
              selected
              disabled={disabled}
              onPress={() => remove(tag)}
            />
          ))}

          {offered.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('Add {{name}}', { name: tag })}
              icon="plus"
              disabled={disabled}
              onPress={() => add(tag)}
            />
          ))}
        </View>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
