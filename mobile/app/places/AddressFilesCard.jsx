import { ADDRESS_FILE_LIMITS } from '@curbloop/domain/schemas/places';
import { useTranslation } from 'react-i18next';

import { UploadProgress } from '../../components/imports';
import { AddressFileResult } from '../../components/places';
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListRow,
  Menu,
  Text,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { usePickFile } from '../../hooks/imports';
import { useRemoveAddressFile, useUploadAddressFile } from '../../hooks/places';
import { useConfirm } from '../../hooks/ui';

function FileRow({ file, canRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const removeFile = useRemoveAddressFile();

  async function remove() {
    const agreed = await confirm({
      title: t('Remove this address file?'),
      message: t(
        'Customers keep their pins. New customers will no longer be placed with it.',
      ),
      confirmLabel: t('Remove'),
      danger: true,
    });

    if (agreed) removeFile.mutate(file.id);
  }

  return (
    <ListRow
      icon="file-table-outline"
      tone="info"
      title={file.name}
      hint={t('{{number}} addresses · {{time}}', {
        count: file.points,
        number: format.number(file.points),
        time: format.dateTime(file.createdAt),
        defaultValue_one: '{{number}} address · {{time}}',
      })}
      action={
        canRemove && (
          <IconButton
            icon="trash-can-outline"
            tone="muted"
            label={t('Remove {{name}}', { name: file.name })}
            loading={removeFile.isPending}
            onPress={remove}
          />
        )
      }
    />
  );
}

export function AddressFilesCard({ files, postcodes }) {
  const { t } = useTranslation();
  const isOwner = useMe().role === 'owner';
  const pickFile = usePickFile(ADDRESS_FILE_LIMITS);
  const upload = useUploadAddressFile();
  const hasFiles = files.length > 0;

  const uncovered = postcodes.filter((postcode) =>
    files.every((file) => !file.pointsByPostcode[postcode]),
  );

  async function choose() {
    const file = await pickFile();

    // A refusal stays on the card, in place of a toast.
    if (file) upload.mutate(file, { onError() {} });
  }

  return (
    <Card
      icon="map-marker-multiple-outline"
      title={t('County address file')}
      subtitle={t('Puts each customer on their own house')}
    >
      {hasFiles ? (
        <Menu plain>
          {files.map((file) => (
            <FileRow key={file.id} file={file} canRemove={isOwner} />
          ))}
        </Menu>
      ) : (
        <Text>
          {t(
            'Without one, every home starts in the middle of its ZIP code, and routes can be several times longer than they need to be.',
          )}
        </Text>
      )}

      {hasFiles && uncovered.length > 0 && (
        <Banner
          tone="warning"
          title={t('No addresses yet for {{postcodes}}', {
            postcodes: uncovered.join(', '),
          })}
          message={t(
            'Only your ZIP codes are kept from a file, so upload it again after adding one.',
          )}
        />
      )}

      {upload.isError && (
        <Banner
          tone="error"
          title={t('Nothing was imported')}
          message={upload.error.message}
          onDismiss={upload.reset}
        />
      )}
      {upload.isSuccess && (
        <AddressFileResult result={upload.data} onDismiss={upload.reset} />
      )}
      {upload.isPending && (
        <UploadProgress
          progress={upload.progress}
          workLabel={t('Reading addresses')}
        />
      )}

      {isOwner && !upload.isPending && (
        <Button
          label={t('Upload an address file')}
          icon="tray-arrow-up"
          variant={hasFiles ? 'outline' : 'filled'}
          onPress={choose}
        />
      )}

      <Text variant="caption" tone="muted">
        {isOwner
          ? t(
              "Free from your county's mapping office, OpenAddresses or the National Address Database. Up to 1 GB of CSV or GeoJSON.",
            )
          : t('Only the owner can upload an address file.')}
      </Text>
    </Card>
  );
}
