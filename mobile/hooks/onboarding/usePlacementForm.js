import { placementChoice } from '@curbloop/domain/schemas/onboarding';
import { useState } from 'react';

import { usePhotoUpload } from '../files';
import { useZodForm } from '../ui';
import { useSaveDetails } from './useSetup';

export function usePlacementForm(customer) {
  const saveDetails = useSaveDetails();
  const upload = usePhotoUpload();

  // Undefined while the saved photo stands, and null once it is removed.
  const [photo, setPhoto] = useState();

  const form = useZodForm(placementChoice, {
    placement: customer.placement,
    placementNote: customer.placementNote ?? '',
    gateCode: customer.gateCode ?? '',
    hasDog: customer.hasDog,
  });

  // Customers never get their code back, so a blank field must not erase it.
  const hasHiddenGateCode = customer.hasGateCode && !customer.gateCode;

  async function save({ gateCode, ...details }) {
    await saveDetails.mutateAsync({
      id: customer.id,
      ...details,
      gateCode: hasHiddenGateCode && !gateCode ? undefined : gateCode,
      placementPhotoPath: photo && (await upload.mutateAsync(photo)).path,
    });
  }

  return {
    form,
    save,
    isDirty: form.isDirty || photo !== undefined,
    fields: {
      control: form.control,
      hasHiddenGateCode,
      photo: {
        uri: photo === undefined ? customer.placementPhoto?.url : photo?.uri,
        onPhoto: setPhoto,
        onRemove: () => setPhoto(null),
      },
    },
  };
}
