import { joinPath } from '@curbloop/domain/enrollment/signup';
import { isOffice } from '@curbloop/domain/roles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguageSwitch } from '../../components/auth';
import {
  FACE_WIDTH,
  GiftCardFace,
} from '../../components/gift-cards/GiftCardFace';
import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useGift } from '../../hooks/gift-cards/useGift';
import { openPath } from '../../stores/destination';

const leaveFor = (path) => () => openPath(path, { replace: true });

function WaysToUse({ slug, code, role }) {
  const { t } = useTranslation();
  const wallet = `/wallet?gift=${code}`;

  if (role === 'customer') {
    return (
      <Button
        icon="wallet-outline"
        label={t('Add to my wallet')}
        onPress={leaveFor(wallet)}
      />
    );
  }

  return (
    <>
      <Button
        label={t('Book my first clean')}
        onPress={() => openPath(`${joinPath(slug)}?gift=${code}`)}
      />
      {!role && (
        <Button
          variant="outline"
          label={t("I'm already a customer")}
          onPress={() =>
            openPath(`/sign-in/code?next=${encodeURIComponent(wallet)}`)
          }
        />
      )}
    </>
  );
}

function Present({ gift, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { companyName, code, balanceCents, message, senderName } = gift;

  return (
    <>
      <GiftCardFace
        companyName={companyName}
        label={t('Toward bin cleaning')}
        amount={format.price(balanceCents)}
        code={code}
      />

      {Boolean(message || senderName) && (
        <Card gap="xs">
          {!!message && <Text variant="lead">“{message}”</Text>}
          {!!senderName && (
            <Text tone="muted">
              {t('A gift from {{senderName}}', { senderName })}
            </Text>
          )}
        </Card>
      )}

      {children}

      <Text tone="muted" align="center">
        {t('It never expires. What is left pays the next invoice.')}
      </Text>
    </>
  );
}

/** The server words these for a typed code, and this page has no field. */
const BROKEN_LINKS = ['invalid', 'unknown_code'];

function Unusable({ error, isForOffice, children }) {
  const { t } = useTranslation();
  const isBroken = BROKEN_LINKS.includes(error.code);

  const advice = isBroken
    ? t('You can type the code when you sign up, or in your Wallet.')
    : t('If that seems wrong, ask the company that issued the card.');

  return (
    <Card>
      <EmptyState
        icon="gift-outline"
        tone="muted"
        title={
          isBroken ? t("This link doesn't lead to a gift card") : error.message
        }
        message={!isForOffice && advice}
      >
        {children}
      </EmptyState>
    </Card>
  );
}

/** Where a card's link and QR code lead, for a newcomer, a customer or the office. */
export function Gift({ route }) {
  const { t } = useTranslation();
  const me = useMe();
  const { slug, code = '' } = route.params;
  const query = useGift({ slug, code });

  const role = me && (me.company.slug === slug ? me.role : 'outsider');

  const officeButton = isOffice(role) && (
    <Button
      label={t('Open in Gift cards')}
      onPress={leaveFor(`/gift-cards?q=${encodeURIComponent(code)}`)}
    />
  );

  return (
    <Screen title={t('A gift of clean bins')} centered onBack={null}>
      <Stack style={styles.column}>
        {query.error?.isRefusal ? (
          <Unusable error={query.error} isForOffice={isOffice(role)}>
            {officeButton || (
              <Button
                variant="outline"
                label={me ? t('Open your account') : t('Sign in')}
                onPress={leaveFor('/')}
              />
            )}
            {!me && query.error.status !== 404 && (
              <Button
                variant="quiet"
                label={t('Book my first clean')}
                onPress={() => openPath(joinPath(slug))}
              />
            )}
          </Unusable>
        ) : (
          <QueryState query={query} skeleton={<Skeleton height={200} />}>
            {(gift) => (
              <Present gift={gift}>
                {officeButton || (
                  <WaysToUse slug={slug} code={gift.code} role={role} />
                )}
              </Present>
            )}
          </QueryState>
        )}

        {!me && <LanguageSwitch variant="quiet" />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: FACE_WIDTH, alignSelf: 'center' },
});
