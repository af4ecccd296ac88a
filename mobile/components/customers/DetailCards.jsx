import { ORIGINS, PLACEMENTS } from '@curbloop/domain/customers';
import { dotted } from '@curbloop/domain/facts';
import { describeBins } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Photo } from '../photos';
import { Card, IconButton, Pill, Row, Text } from '../ui';
import { DetailLine } from './DetailLine';

export function EditableCard({ editLabel, onEdit, ...card }) {
  return (
    <Card
      {...card}
      action={
        <IconButton
          icon="pencil-outline"
          tone="brand"
          label={editLabel}
          onPress={onEdit}
        />
      }
    />
  );
}

function describeConsent({ smsConsent, smsOptedOut }, t) {
  if (smsConsent) return t('Agreed to texts');

  return smsOptedOut ? t('Opted out of texts') : t("Hasn't agreed to texts");
}

export function ContactCard({ customer, offersTexts, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { phone, email, origin, source, createdAt } = customer;

  return (
    <EditableCard
      title={t('Contact')}
      editLabel={t('Edit contact details')}
      onEdit={onEdit}
    >
      <DetailLine
        icon="phone-outline"
        text={phone ? format.phone(phone) : t('No phone')}
        tone={phone ? undefined : 'muted'}
        hint={phone && offersTexts && describeConsent(customer, t)}
      />
      <DetailLine
        icon="email-outline"
        text={email ?? t('No email')}
        tone={email ? undefined : 'muted'}
        hint={!customer.marketingEmail && t('Unsubscribed from offers')}
      />
      <DetailLine
        icon="translate"
        text={customer.language === 'es' && t('Prefers Spanish')}
      />
      <DetailLine
        icon="account-plus-outline"
        text={dotted(t(ORIGINS[origin].label), source)}
        hint={format.dateTime(createdAt, 'full')}
      />
      <DetailLine
        icon="percent-outline"
        text={customer.taxExempt && t('Exempt from sales tax')}
      />
    </EditableCard>
  );
}

export function BinsCard({ customer, onEdit }) {
  const { t } = useTranslation();
  const { bins, placement, placementNote, placementPhoto, gateCode, hasDog } =
    customer;

  return (
    <EditableCard
      title={t('Bins and access')}
      editLabel={t('Edit bins and access')}
      onEdit={onEdit}
    >
      <DetailLine icon="trash-can-outline" text={describeBins(bins, t)} />
      <DetailLine
        icon="home-outline"
        text={placement && t(PLACEMENTS[placement].label)}
      />
      <DetailLine icon="note-text-outline" text={placementNote} />
      <DetailLine
        icon="gate"
        tone="warning"
        text={gateCode && t('Gate {{code}}', { code: gateCode })}
      />
      <DetailLine
        icon="dog-side"
        tone="warning"
        text={hasDog && t('Dog in the yard')}
      />

      {placementPhoto && (
        <Photo
          zoomable
          uri={placementPhoto.url}
          height={140}
          label={t('Where the bins stand')}
        />
      )}
    </EditableCard>
  );
}

export function NotesCard({ customer: { notes, tags }, onEdit }) {
  const { t } = useTranslation();

  return (
    <EditableCard
      title={t('Notes and tags')}
      editLabel={t('Edit notes and tags')}
      onEdit={onEdit}
    >
      <Text selectable tone={notes ? undefined : 'muted'}>
        {notes || t('No notes yet')}
      </Text>

      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Pill key={tag} tone="info" icon="label-outline" label={tag} />
          ))}
        </Row>
      )}
    </EditableCard>
  );
}
