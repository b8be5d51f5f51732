import { Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from 'react-admin';

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  const translate = useTranslate();
  return (
    <Stack component="section" sx={{ width: '100%', mb: 2 }}>
      <Typography component="h2" variant="subtitle1" sx={{ fontWeight: 700 }}>
        {translate(title)}
      </Typography>
      {hint && (
        <Typography variant="body2" color="text.secondary" sx={{ mb: 1 }}>
          {translate(hint)}
        </Typography>
      )}
      {children}
    </Stack>
  );
}

export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack
      direction={{ xs: 'column', md: 'row' }}
      sx={{ columnGap: 2, width: '100%', '& > *': { flex: 1, minWidth: 0 } }}
    >
      {children}
    </Stack>
  );
}

/** A page's main actions, always in view at the foot of its card. */
export function StickyFooter({ above, children }: { above?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Stack
      sx={{
        position: 'sticky',
        bottom: 0,
        zIndex: 3,
        bgcolor: 'background.paper',
        borderTop: 1,
        borderColor: 'divider',
        borderRadius: '0 0 8px 8px',
      }}
    >
      {above}
      <Stack direction="row" sx={{ px: 2, py: 1.5, columnGap: 3, alignItems: 'center', flexWrap: 'wrap' }}>
        {children}
      </Stack>
    </Stack>
  );
}
