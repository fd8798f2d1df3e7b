import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const STEP = 100;

interface Props<Item> {
  items: readonly Item[];
  first: number;
  children: (item: Item, position: number) => ReactNode;
}

/** The start of a list that sits inside something else that scrolls, and a button for more. */
export function FirstFew<Item>({ items, first, children }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const hidden = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {hidden > 0 && (
        <Button
          variant="link"
          label={`${t('showMore')} (${hidden})`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
