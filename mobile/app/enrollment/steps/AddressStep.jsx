import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '../../../components/auth';
import { CodeNotes, CompanyIntro, StepPage } from '../../../components/sign-up';
import {
  Banner,
  Button,
  Card,
  ChipsField,
  ListRow,
  Menu,
  Row,
  TextField,
} from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { useAddress, useCodes, useStepForm } from '../../../hooks/sign-up';
import { openPath } from '../../../stores/destination';

const MOST_SUGGESTIONS = 4;

/** Zones that share a weekday are told apart by their names. */
const dayOptions = (zones, format) =>
  zones.map(({ id, name, serviceWeekday }) => {
    const day = format.weekdayLabel(serviceWeekday);
    const isShared = zones.some(
      (other) => other.id !== id && other.serviceWeekday === serviceWeekday,
    );

    return { value: id, label: isShared ? `${day} · ${name}` : day };
  });

function HomePin({ wizard, locate }) {
  const { t } = useTranslation();

  return wizard.draft.position ? (
    <Banner
      tone="success"
      icon="map-marker-check-outline"
      message={t('Got it. This helps the driver find your home.')}
      action={{
        label: t('Undo'),
        onPress: () => wizard.change({ position: null }),
      }}
    />
  ) : (
    <Button
      variant="tinted"
      icon="crosshairs-gps"
      label={t("I'm at home now")}
      loading={locate.isPending}
      onPress={() => locate.mutate()}
    />
  );
}

/** An order that was left is kept, and must not pass for the next caller's. */
function OfficeNotes({ wizard: { draft, isOpen, startOver } }) {
  const { t } = useTranslation();

  return (
    <>
      {!isOpen && (
        <Banner
          tone="warning"
          message={t('With no plan to sell yet, callers join the waitlist.')}
        />
      )}
      {!!draft.name && (
        <Banner
          icon="account-clock-outline"
          message={t('This unfinished order is for {{name}}.', {
            name: draft.name,
          })}
          action={{ label: t('New order'), onPress: startOver }}
        />
      )}
    </>
  );
}

export function AddressStep({ wizard }) {
  const { t } = useTranslation();
  const { company, format, isOpen, isPhoneOrder } = wizard;
  const me = useMe();
  const form = useStepForm(wizard);
  const codes = useCodes(wizard);
  const { town, zones, suggestions, locate, submit } = useAddress(wizard);

  const field = {
    control: form.control,
    ...(isPhoneOrder && { autoComplete: 'off' }),
  };

  function takeSuggestion({ street, postcode }) {
    form.setValue('street', street);
    form.setValue('postcode', postcode);
    form.clearErrors();
  }

  return (
    <StepPage
      wizard={wizard}
      form={form}
      title={
        isPhoneOrder ? t('Where are the bins?') : t('Where are your bins?')
      }
      onSubmit={submit}
    >
      {isPhoneOrder ? (
        <OfficeNotes wizard={wizard} />
      ) : (
        <CompanyIntro company={company} isOpen={isOpen} />
      )}
      <CodeNotes codes={codes} format={format} />

      <Card gap="lg">
        <TextField
          {...field}
          name="street"
          kind="street"
          icon="home-outline"
          label={t('Street address')}
        />

        {suggestions.length > 0 && (
          <Menu plain>
            {suggestions.slice(0, MOST_SUGGESTIONS).map((suggestion) => (
              <ListRow
                key={suggestion.address}
                icon="map-marker-outline"
                title={suggestion.street}
                hint={suggestion.address.replace(`${suggestion.street}, `, '')}
                chevron={false}
                onPress={() => takeSuggestion(suggestion)}
              />
            ))}
          </Menu>
        )}

        <Row align="start">
          <TextField
            autoComplete="address-line2"
            {...field}
            name="unit"
            label={t('Unit (optional)')}
            flex
          />
          <TextField
            {...field}
            name="postcode"
            kind="zip"
            label={t('ZIP code')}
            hint={town}
            flex
          />
        </Row>

        {zones.length > 1 && (
          <ChipsField
            control={form.control}
            name="zoneId"
            label={t('Which day is trash day?')}
            hint={t('This ZIP code has more than one.')}
            options={dayOptions(zones, format)}
          />
        )}

        {!isPhoneOrder && <HomePin wizard={wizard} locate={locate} />}
      </Card>

      {!me && (
        <Button
          variant="quiet"
          label={t('Already a customer? Sign in')}
          onPress={() => openPath('/sign-in/code')}
        />
      )}
      {!me && <LanguageSwitch variant="quiet" />}
    </StepPage>
  );
}
