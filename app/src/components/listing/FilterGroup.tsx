import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';

interface Props {
  title: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function FilterGroup({ title, role = 'group', children }: Props) {
  return (
    <Stack gap="sm">
      <AppText variant="lead" strong level={3}>
        {title}
      </AppText>
      <Row wrap role={role} aria-label={title}>
        {children}
      </Row>
    </Stack>
  );
}
