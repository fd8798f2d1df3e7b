import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { failureCode, useFailureText } from '@/i18n/errorText';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  onRetry?: () => void;
}

function useFailureLook({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  return {
    icon: failureCode(error) === 'offline' ? WifiOff : CircleAlert,
    text: failureText(error),
    action: onRetry && { label: t('retry'), onPress: onRetry },
  };
}

/** Takes the place of content that could not be loaded. */
export function ErrorState(props: Props) {
  const { text, ...look } = useFailureLook(props);
  return <EmptyState {...look} title={text} testID="error-state" />;
}

/** A failure beside the button that caused it. Draws nothing while there is none. */
export function InlineError(props: Props) {
  const look = useFailureLook(props);
  return props.error ? <Notice tone="error" {...look} testID="inline-error" /> : null;
}
