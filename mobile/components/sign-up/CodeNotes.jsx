import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

function describe({ field, cents }, { t, format }) {
  const amount = format.price(cents);

  if (field === 'giftCode') {
    return {
      icon: 'gift-outline',
      title: t('{{amount}} gift card', { amount }),
      message: t('It pays first, from your first charge until it is used up.'),
    };
  }

  return {
    icon: 'account-heart-outline',
    title:
      cents > 0
        ? t('{{amount}} referral credit', { amount })
        : t('Referred by a friend'),
    message:
      cents > 0 &&
      t('Yours once the first charge is paid. It comes off the next.'),
  };
}

/** What each code is worth and when, or why it can't be used. */
export function CodeNotes({ codes, format, isRemovable }) {
  const { t } = useTranslation();

  return codes.map((each) => {
    const { field, code, cents, problem, isUnchecked, onRetry, onRemove } =
      each;

    if (problem) {
      return (
        <Banner
          key={field}
          tone="warning"
          title={code}
          message={problem}
          action={{ label: t('Remove the code'), onPress: onRemove }}
        />
      );
    }

    if (isUnchecked) {
      return (
        <Banner
          key={field}
          title={code}
          message={t(
            "We couldn't check this code yet. It stays on your order.",
          )}
          action={{ label: t('Retry'), onPress: onRetry }}
          onDismiss={isRemovable ? onRemove : undefined}
        />
      );
    }

    return (
      cents !== undefined && (
        <Banner
          key={field}
          tone="violet"
          {...describe(each, { t, format })}
          onDismiss={isRemovable ? onRemove : undefined}
        />
      )
    );
  });
}
