import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { setLanguage, useLanguage } from '@/i18n/language';
import { space } from '@/theme';

// Each is named in itself, so that it can be found by someone who cannot read the other.
const languages = [
  { code: 'ar', name: 'العربية' },
  { code: 'en', name: 'English' },
] as const;

export function LanguageChoice() {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const choices = (
    <Row role="radiogroup" aria-label={t('language')}>
      {languages.map(({ code, name }) => (
        <Chip
          key={code}
          role="radio"
          label={name}
          selected={code === language}
          onPress={() => setLanguage(code)}
        />
      ))}
    </Row>
  );
  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Row gap="ms">
          <Icon icon={Languages} color="action" />
          <AppText>{t('language')}</AppText>
        </Row>
        {choices}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.ms } });
