import { LIMITS } from '@showroom/domain/limits';
import Search from 'lucide-react-native/icons/search';

import { TextBox, type TextBoxProps } from '@/components/ui/TextBox';

import { rowAfterKey } from './arrowKeys';
import { useIsDesk } from './useIsDesk';

interface Props extends TextBoxProps {
  label: string;
  /** The rows that the arrow keys move through while the caret stays here. */
  items: readonly { id: string }[];
  openId: string | undefined;
  onOpen: (id: string) => void;
  onClear: () => void;
}

export function SearchBox({ label, items, openId, onOpen, onClear, ...props }: Props) {
  const isDesk = useIsDesk();
  return (
    <TextBox
      icon={Search}
      maxLength={LIMITS.searchLength}
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={isDesk}
      blurOnSubmit={!isDesk}
      returnKeyType="search"
      onKeyPress={(event) => {
        const { key } = event.nativeEvent;
        if (key === 'Escape') onClear();
        const next = rowAfterKey(key, items, openId);
        if (!next) return;
        event.preventDefault();
        onOpen(next.id);
      }}
      {...props}
    />
  );
}
