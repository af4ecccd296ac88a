import { printDocument } from '@curbloop/domain/campaigns/postcard/documents';
import { PRINT_FORMATS } from '@curbloop/domain/campaigns/postcard/formats';
import { ANY_NEIGHBOR } from '@curbloop/domain/campaigns/postcards';
import { inGroupsOf } from '@curbloop/domain/paper';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCards } from '../../../components/campaigns';
import { PrintSheet } from '../../../components/print';
import { Banner, Grid, SelectField, Text } from '../../../components/ui';
import { useBatch, usePostcardArt } from '../../../hooks/campaigns';
import { useFormat } from '../../../hooks/data';
import { optionsOf } from '../../../utils/optionsOf';

/** In place of a part's index: one card, for the printer to repeat. */
const UNADDRESSED = 'none';

export function BatchPrintSheet({ campaign, batch, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choice, setChoice] = useState({ paper: 'card', part: 0 });

  const details = useBatch(batch.id);
  const { draw, translate, isComplete, failedPart } = usePostcardArt({
    language: campaign.design.language,
    photoUrl: campaign.photoUrl,
    link: batch.link,
  });

  const paper = PRINT_FORMATS[choice.paper];
  const title = t('Batch {{number}}', { number: batch.number });

  const parts = useMemo(() => {
    const recipients = details.data?.recipients.map((recipient) => ({
      ...recipient,
      name: recipient.name ?? translate(ANY_NEIGHBOR),
    }));

    return recipients && inGroupsOf(paper.perFile, recipients);
  }, [details.data, paper, translate]);

  const html = useMemo(
    () =>
      parts &&
      isComplete &&
      printDocument(paper, {
        title,
        sides: draw(campaign.design),
        recipients:
          choice.part === UNADDRESSED ? null : (parts[choice.part] ?? []),
      }),
    [parts, isComplete, paper, title, draw, campaign.design, choice.part],
  );

  const addressOptions = (parts ?? []).map(({ length }, index) => ({
    value: index,
    label:
      parts.length === 1
        ? t('All {{number}}', { number: format.number(length) })
        : t('{{first}} to {{last}}', {
            first: format.number(index * paper.perFile + 1),
            last: format.number(index * paper.perFile + length),
          }),
  }));

  if (choice.paper !== 'labels') {
    addressOptions.push({ value: UNADDRESSED, label: t('Blank, for labels') });
  }

  const failed = details.isError ? details : failedPart;
  const addresses = addressOptions.find(({ value }) => value === choice.part);

  return (
    <PrintSheet
      title={title}
      subtitle={describeCards(batch.cardCount, t, format)}
      fileName={[title, t(paper.label), addresses?.label].join(' - ')}
      html={html}
      page={paper.page}
      error={failed?.error}
      onRetry={failed?.refetch}
      onClose={onClose}
    >
      <Grid minWidth={200} maxColumns={2}>
        <SelectField
          label={t('Print as')}
          options={optionsOf(PRINT_FORMATS, t)}
          value={choice.paper}
          onChange={(chosen) => setChoice({ paper: chosen, part: 0 })}
        />
        <SelectField
          label={t('Addresses')}
          options={addressOptions}
          value={choice.part}
          onChange={(part) => setChoice({ ...choice, part })}
        />
      </Grid>

      <Text variant="caption" tone="muted">
        {t(paper.hint)}
      </Text>

      {parts?.length > 1 && choice.part !== UNADDRESSED && (
        <Banner
          tone="info"
          message={t(
            'This batch takes {{number}} files. Print each range of addresses in turn.',
            { number: parts.length },
          )}
        />
      )}
    </PrintSheet>
  );
}
