import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row, Stack } from './Stack';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  action?: Action;
}

export function SectionHeading({ title, action }: Props) {
  return (
    <Row>
      <Stack grow>
        <AppText variant="heading" level={2}>
          {title}
        </AppText>
      </Stack>
      {action && <Button variant="link" {...action} aria-label={`${action.label}: ${title}`} />}
    </Row>
  );
}

export function Section({ children, ...heading }: Props & { children: ReactNode }) {
  return (
    <Stack gap="ms">
      <SectionHeading {...heading} />
      {children}
    </Stack>
  );
}
