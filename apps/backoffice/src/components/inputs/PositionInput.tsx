import type { LatLng } from '@city-guide/core/geo';
import MapIcon from '@mui/icons-material/MapOutlined';
import { Box, Button, Skeleton, Stack } from '@mui/material';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { NumberInput, useTranslate, useWrappedSource } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCity } from '../../hooks/useCity';

const PickerMap = lazy(() => import('./PickerMap'));

interface Props {
  /** The object that holds `lat` and `lng`, if it is not the record itself. */
  within?: string;
  /** Keeps the map behind a button, since a browser allows only a few at once. */
  folded?: boolean;
}

/** A position, picked on the map or typed. */
export function PositionInput({ within, folded }: Props): ReactElement {
  const [latSource, lngSource] = within ? [`${within}.lat`, `${within}.lng`] : ['lat', 'lng'];
  const names = [useWrappedSource(latSource), useWrappedSource(lngSource)] as const;
  const [lat, lng] = useWatch({ name: names });
  const { setValue, formState } = useFormContext();
  const [city, translate] = [useCity(), useTranslate()];
  const [isOpen, setOpen] = useState(!folded);
  const pick = (position: LatLng): void => {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue(names[0], position.lat, options);
    setValue(names[1], position.lng, options);
  };
  return (
    <Box sx={{ width: '100%' }}>
      {isOpen && city && (
        <Box sx={{ my: 1 }}>
          <Suspense fallback={<Skeleton variant="rounded" height={340} />}>
            <PickerMap city={city} lat={lat} lng={lng} onPick={pick} />
          </Suspense>
        </Box>
      )}
      <Stack direction="row" sx={{ gap: 2, alignItems: 'baseline' }}>
        <NumberInput
          source={latSource}
          label={`fields.${latSource.replace('.', '_')}`}
          isRequired={!within}
        />
        <NumberInput
          source={lngSource}
          label={`fields.${lngSource.replace('.', '_')}`}
          isRequired={!within}
        />
        {folded && (
          <Button
            startIcon={<MapIcon />}
            aria-expanded={isOpen}
            onClick={() => setOpen(!isOpen)}
            sx={{ flexShrink: 0 }}
          >
            {translate(isOpen ? 'map.close' : 'map.open')}
          </Button>
        )}
      </Stack>
    </Box>
  );
}
