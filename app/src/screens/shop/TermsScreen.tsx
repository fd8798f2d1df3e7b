import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { AskOnWhatsApp } from '@/components/shop/AskOnWhatsApp';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useLanguage } from '@/i18n/language';
import { useShopName, useShopTerms } from '@/services/shop';
import { isolate } from '@/utils/ltr';

interface TopicProps {
  topic: 'paying' | 'returns' | 'privacy';
  ar?: string | null;
  en?: string | null;
}

/** What the app itself keeps to, then the shop's own words in the language that it has. */
function Topic({ topic, ar, en }: TopicProps) {
  const { t } = useTranslation('shop');
  const shopName = useShopName();
  const own = useLanguage() === 'ar' ? (ar ?? en) : (en ?? ar);
  return (
    <Section title={t(`terms.${topic}.title`)}>
      <AppText>{t(`terms.${topic}.text`)}</AppText>
      {!!own && (
        <Card gap="xs">
          <AppText strong>{t('terms.own', { shop: isolate(shopName) })}</AppText>
          <AppText selectable>{own.replace(/.+/g, isolate)}</AppText>
        </Card>
      )}
    </Section>
  );
}

export function TermsScreen() {
  const { t } = useTranslation('shop');
  const query = useShopTerms();
  return (
    <Screen title={t('terms.link')} onRefresh={query.refetch} testID="terms-screen">
      <QueryView query={query}>
        {(terms) => (
          <>
            <Topic topic="paying" />
            <Topic topic="returns" ar={terms.returnTermsAr} en={terms.returnTermsEn} />
            <Topic topic="privacy" ar={terms.privacyTermsAr} en={terms.privacyTermsEn} />
          </>
        )}
      </QueryView>
      <Stack gap="sm">
        <AskOnWhatsApp />
        <CallShopButton />
      </Stack>
    </Screen>
  );
}
