import { stripMarks } from '@showroom/domain/typed';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ltr } from '@/utils/ltr';
import { AppText } from './AppText';
import { Button } from './Button';
import { Hint } from './Hint';
import { Row, Stack } from './Stack';
import { showToast } from './Toast';

const CONFIRMED_MS = 2500;

/** Copies exactly the characters given. `label` names them for screen readers. */
export function CopyButton({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), CONFIRMED_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy() {
    const done = await setStringAsync(stripMarks(value)).catch(() => false);
    setCopied(done);
    if (!done) showToast(t('copyFailed'), { tone: 'error' });
  }

  const word = t(copied ? 'copied' : 'copy');
  return (
    <Button
      small
      variant={copied ? 'primary' : 'secondary'}
      icon={copied ? Check : Copy}
      label={word}
      aria-label={`${word}: ${label}`}
      aria-live="polite"
      onPress={() => void copy()}
    />
  );
}

interface Props {
  label: string;
  value: string;
  /** What goes to the clipboard, when that is not what is shown. */
  copyValue?: string;
  /** For a name or an address, which reads in its own direction. */
  words?: boolean;
  testID?: string;
}

export function CopyRow({ label, value, copyValue = value, words = false, testID }: Props) {
  return (
    <Row gap="ms">
      <Stack gap="none" grow>
        <Hint>{label}</Hint>
        <AppText variant="lead" strong selectable testID={testID}>
          {words ? value : ltr(value)}
        </AppText>
      </Stack>
      <CopyButton label={label} value={copyValue} />
    </Row>
  );
}
