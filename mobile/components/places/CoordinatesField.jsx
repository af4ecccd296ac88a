import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui';

// As maps apps copy them, alone or inside a link.
const PAIR = /(?<![\d.-])(-?\d{1,2}\.\d{3,})(?:[,\s]|%2C)+(-?\d{1,3}\.\d{3,})/;

function readPoint(text) {
  const [, lat, lng] = (PAIR.exec(text) ?? []).map(Number);

  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Shows a point, and takes one that is typed or pasted. */
export function CoordinatesField({ value, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const isCurrent = typed && typed.value === value;
  const shown = value ? `${value.lat.toFixed(6)}, ${value.lng.toFixed(6)}` : '';

  function change(text) {
    const point = readPoint(text);

    setTyped({ text, value: point ?? value });
    if (point) onChange(point);
  }

  return (
    <TextField
      label={t('Coordinates')}
      hint={t('You can paste them from a maps app.')}
      icon="crosshairs-gps"
      autoCorrect={false}
      value={isCurrent ? typed.text : shown}
      onChange={change}
      error={
        isCurrent && typed.text && !readPoint(typed.text)
          ? t('Enter coordinates like 33.7490, -84.3880')
          : undefined
      }
    />
  );
}
