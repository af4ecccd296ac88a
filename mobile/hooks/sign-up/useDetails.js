import { msg } from '@curbloop/domain/language';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { authApi } from '../../services/api/auth';
import { queryClient } from '../../services/queryClient';
import { startSession } from '../../stores/session';
import { useAction } from '../data';
import { orderOf } from './draft';

/** The codes on the form, each with what it is worth or why it is no good. */
export function useCodes({ draft, change, asking }) {
  const fields = ['referralCode', 'giftCode'].filter((field) => draft[field]);

  const checks = useQueries({
    queries: fields.map((field) => ({
      ...asking('checkCode', draft[field]),
      refetchOnWindowFocus: false,
    })),
  });

  return fields.map((field, index) => {
    const { data, error, refetch } = checks[index];

    return {
      field,
      code: draft[field],
      cents: data?.cents,
      problem: error?.isRefusal && error.message,
      isUnchecked: Boolean(error) && !data,
      onRetry: refetch,
      onRemove: () => change({ [field]: null }),
    };
  });
}

/**
 * `guard(work)` is that work, except that where the email turns out to be known
 * it asks for the emailed code, signs in with it, and does the work again.
 */
export function useEmailProof({ api, draft, home }, form) {
  const [held, setHeld] = useState(null);
  const { email } = draft;

  const resend = useAction(() => authApi.sendCode({ email }), {
    done: msg('We sent a new code'),
  });

  const guard = (work) => () =>
    work().catch((error) => {
      if (error.code !== 'known_email') throw error;

      setHeld({ work });
    });

  async function prove({ code }) {
    await startSession(
      await api.signIn({ email, code, address: home.address }),
    );

    setHeld(null);
    await form.submit(held.work)();
  }

  return {
    guard,
    sheet: {
      visible: Boolean(held),
      email,
      resend,
      onSubmit: prove,
      onClose: () => setHeld(null),
    },
  };
}

export function useDetails(
  { api, asking, draft, home, change, advance, isPreview, isPhoneOrder },
  form,
) {
  async function addCode() {
    const typed = form.getValues('code');
    const { field, code } = await queryClient.fetchQuery(
      asking('checkCode', typed),
    );

    change({ [field]: code });
    form.setValue('code', '');

    return { [field]: code };
  }

  async function submit() {
    // A code that was typed counts, whether or not Apply was pressed.
    const added = form.getValues('code').trim() ? await addCode() : {};
    const check = isPhoneOrder ? api.checkPhoneOrder : api.checkDetails;

    if (!isPreview) await check(orderOf({ ...draft, ...added }, home));

    advance();
  }

  return { addCode, submit };
}
