import { useState } from 'react';

import { customerImportsApi } from '../../services/api/customerImports';
import { useAction } from '../data';
import { useUploadProgress } from './useUploadProgress';

export const IMPORT_STEPS = { columns: 0, defaults: 1, review: 2 };

/**
 * Takes one file from its columns, through the defaults, to a preview and the
 * import. The server keeps nothing until then, so each step sends it again.
 */
export function useImportWizard({ onImported }) {
  const { progress, onProgress } = useUploadProgress('customers');
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);

  const change = (changes) => setDraft((old) => ({ ...old, ...changes }));

  function send({ file, columns, defaults }, dryRun) {
    const mapping = columns?.map((column) => column.field).join();

    setError(null);
    onProgress(0);

    return customerImportsApi.send(file.part, {
      fields: { ...defaults, mapping, dryRun },
      onProgress,
    });
  }

  const preview = useAction((input) => send(input, true));
  const run = useAction((input) => send(input, false), {
    refetch: ['customer-imports', 'customers', 'dashboard'],
  });

  function open(file) {
    const begin = ({ columns, product, defaults }) =>
      setDraft({
        file,
        columns,
        product,
        defaults,
        step: IMPORT_STEPS.columns,
      });

    // A file whose headings weren't recognized is refused, but can be mapped.
    preview.mutate(
      { file },
      {
        onSuccess: begin,
        onError: (failure) =>
          failure.details?.columns ? begin(failure.details) : setError(failure),
      },
    );
  }

  const review = () =>
    preview.mutate(draft, {
      onSuccess: (result) => change({ result, step: IMPORT_STEPS.review }),
      onError: setError,
    });

  const finish = () =>
    run.mutate(draft, {
      onError: setError,

      onSuccess(result) {
        onImported(result);
        setDraft(null);
      },
    });

  function goTo(step) {
    setError(null);
    change({ step });
  }

  function close() {
    setError(null);
    setDraft(null);
  }

  const isBusy = preview.isPending || run.isPending;

  return {
    draft,
    error,
    progress,
    isBusy,
    open,
    close,
    change,
    goTo,
    review,
    finish,
  };
}
