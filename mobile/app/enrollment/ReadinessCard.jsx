import { useTranslation } from 'react-i18next';

import { Card, ListRow, Menu, Pill, Row, Text } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { openPath } from '../../stores/destination';
import { space } from '../../styles';

const listGaps = ({ plans, zones, company, services, role }, t) =>
  [
    !plans.some(({ soldOnline }) => soldOnline) && {
      isNeeded: true,
      icon: 'tag-outline',
      title: t('Offer a plan online'),
      hint: t('What you sell, and its price'),
      path: plans.length > 0 ? '/enrollment/settings' : '/plans?add=plan',
    },
    zones.length === 0 && {
      isNeeded: true,
      icon: 'map-marker-radius-outline',
      title: t('Add a zone'),
      hint: t('The ZIP codes that you serve, and their day'),
      path: '/plans?add=zone',
    },
    !services.billing && {
      icon: 'credit-card-outline',
      title: t("Card payments aren't connected"),
      hint: t('People book with no card, and get invoices by email'),
      path: '/settings/services',
    },
    !services.email && {
      icon: 'email-outline',
      title: t("Email isn't connected"),
      hint: t("Welcomes and sign-in codes can't be sent"),
      path: '/settings/services',
    },
    !company.logoUrl &&
      role === 'owner' && {
        icon: 'image-outline',
        title: t('Add your logo'),
        hint: t('It goes on your sign-up page and flyer'),
        path: '/enrollment/settings',
      },
  ].filter(Boolean);

function GapRow({ isNeeded, ...row }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();

  if (!isNeeded) return <ListRow {...row} tone="muted" />;

  const pill = <Pill tone="warning" label={t('Needed')} />;

  return (
    <ListRow {...row} tone="warning" trailing={!isNarrow && pill}>
      {isNarrow && <Row style={{ marginTop: space.xs }}>{pill}</Row>}
    </ListRow>
  );
}

/** What is missing before sign-ups can start, and what would improve them. */
export function ReadinessCard({ plans, zones }) {
  const { t } = useTranslation();
  const me = useMe();

  const gaps = listGaps({ ...me, plans, zones }, t);
  const isOwner = me.role === 'owner';
  const isOpen = !gaps.some(({ isNeeded }) => isNeeded);

  return (
    <Card
      icon={isOpen ? 'check-decagram-outline' : 'progress-wrench'}
      tone={isOpen ? 'success' : 'warning'}
      title={isOpen ? t('Sign-ups are open') : t("Sign-ups can't start yet")}
      subtitle={
        isOpen
          ? t('Homes in {{count}} ZIP codes can book themselves.', {
              count: new Set(zones.flatMap(({ postcodes }) => postcodes)).size,
              defaultValue_one:
                'Homes in {{count}} ZIP code can book themselves.',
            })
          : t('Until they can, visitors join your waitlist.')
      }
    >
      {gaps.length > 0 && (
        <Menu plain>
          {gaps.map(({ path, ...gap }) => (
            <GapRow
              key={gap.icon}
              {...gap}
              onPress={isOwner ? () => openPath(path) : undefined}
            />
          ))}
        </Menu>
      )}

      {!isOpen && !isOwner && (
        <Text variant="caption" tone="muted">
          {t('Only the owner can add plans and zones.')}
        </Text>
      )}
    </Card>
  );
}
