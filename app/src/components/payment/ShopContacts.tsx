import { AskOnWhatsApp } from '@/components/shop/AskOnWhatsApp';
import { TermsLink } from '@/components/shop/TermsLink';
import { Stack } from '@/components/ui/Stack';

export function ShopContacts({ orderNumber }: { orderNumber: string }) {
  return (
    <Stack gap="xs">
      <AskOnWhatsApp small about={{ orderNumber }} />
      <TermsLink />
    </Stack>
  );
}
