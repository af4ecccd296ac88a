import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Banner, ChipsField, Text } from '../ui';

function Outside({ move: { address, postcode }, hasPlan }) {
  const { t } = useTranslation();

  return (
    <>
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        title={t("We don't serve ZIP {{postcode}} yet", { postcode })}
        message={address}
      />
      <Text>
        {hasPlan
          ? t(
              'You can end your plan today and join the waitlist for the new address. Your history, gift money and credit stay in your account.',
            )
          : t('You can join the waitlist for the new address.')}
      </Text>
    </>
  );
}

function Inside({ move: { address, zones }, hasPlan, control }) {
  const { t } = useTranslation();
  const format = useFormat();

  const dayOf = (zone) => format.weekday(zone.serviceWeekday);
  const sharesDays = new Set(zones.map(dayOf)).size < zones.length;

  return (
    <>
      <Banner
        tone="success"
        title={
          zones.length === 1
            ? t('We clean there on {{weekday}}', { weekday: dayOf(zones[0]) })
            : t('We clean there')
        }
        message={address}
      />

      {zones.length > 1 && (
        <ChipsField
          control={control}
          name="zoneId"
          label={t('Which day is trash collected there?')}
          options={zones.map((zone) => ({
            value: zone.id,
            label: dotted(
              format.weekdayLabel(zone.serviceWeekday),
              sharesDays && zone.name,
            ),
          }))}
        />
      )}

      {hasPlan && (
        <Text>
          {t(
            "Your plan and all its coming visits go with you. We'll forget the old gate code and notes, and ask where the bins stand now.",
          )}
        </Text>
      )}
    </>
  );
}

/** What moving to a checked address would mean. */
export const MoveOutcome = (props) =>
  props.move.zones.length > 0 ? <Inside {...props} /> : <Outside {...props} />;
