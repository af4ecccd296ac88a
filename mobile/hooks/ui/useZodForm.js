import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

// The fields that each form has on screen. A problem with any other value has
// nowhere to stand, so it becomes the form's error instead of going unseen.
const shownFields = new WeakMap();

function fieldsOf(control) {
  if (!shownFields.has(control)) shownFields.set(control, new Set());

  return shownFields.get(control);
}

const fieldShowing = (control, path) =>
  [...fieldsOf(control)].find(
    (name) => path === name || path.startsWith(`${name}.`),
  );

/** Nested errors as `[path, message]` pairs. */
function problemsIn(errors, path = []) {
  if (!errors || typeof errors !== 'object') return [];
  if (typeof errors.message === 'string')
    return [[path.join('.'), errors.message]];

  return Object.entries(errors)
    .filter(([key]) => key !== 'ref')
    .flatMap(([key, inner]) => problemsIn(inner, [...path, key]));
}

/** One value of a form, as the props that the kit's fields take. */
export function useFormField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [, message] = problemsIn(fieldState.error)[0] ?? [];

  useEffect(() => {
    fieldsOf(control).add(name);

    return () => fieldsOf(control).delete(name);
  }, [control, name]);

  const { value, onChange, onBlur, ref } = field;

  return { value, onChange, onBlur, ref, error: message && t(message) };
}

/** A form that only the server checks, which spares public pages zod. */
export function useServerForm(defaults, options) {
  const { t } = useTranslation();
  const [formError, setFormError] = useState(null);
  const isBusy = useRef(false);

  const form = useForm({ defaultValues: defaults, ...options });
  const { control, formState } = form;

  // A phone's screen reader, unlike a browser's, passes over a new alert.
  const readOut = (message) =>
    message && AccessibilityInfo.announceForAccessibility(t(message));

  function showProblems(problems) {
    const unplaced = problems.find(([path]) => !fieldShowing(control, path));

    setFormError(unplaced?.[1]);
    readOut(problems[0]?.[1]);
  }

  function showRefusal(error) {
    const problems = Object.entries(error.fields ?? {});

    const messages = new Map(
      problems.map(([path, message]) => [fieldShowing(control, path), message]),
    );

    // In the screen's order, so that the focus goes to the first wrong field.
    [...fieldsOf(control)]
      .filter((name) => messages.has(name))
      .forEach((name, index) =>
        form.setError(
          name,
          { type: 'server', message: messages.get(name) },
          { shouldFocus: index === 0 },
        ),
      );

    showProblems(problems.length > 0 ? problems : [['', error.message]]);
  }

  const submit = (save) => async () => {
    if (isBusy.current) return;

    isBusy.current = true;
    setFormError(null);

    try {
      await form.handleSubmit(
        (values) => save(values),
        (errors) => showProblems(problemsIn(errors)),
      )();
    } catch (error) {
      showRefusal(error);
    } finally {
      isBusy.current = false;
    }
  };

  function restart() {
    form.reset(defaults);
    setFormError(null);
  }

  return {
    ...form,
    submit,
    restart,
    formError: formError ? t(formError) : null,
    isSubmitting: formState.isSubmitting,
    isDirty: formState.isDirty,
  };
}

/** A form that is checked by the same schema as its request. */
export const useZodForm = (schema, defaults, options) =>
  useServerForm(defaults, {
    resolver: standardSchemaResolver(schema),
    ...options,
  });
