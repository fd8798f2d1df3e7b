import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type KeyboardEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { endlessProps } from '@/components/ui/endlessProps';
import { Hint } from '@/components/ui/Hint';
import { colors, layout, radius, space, tints } from '@/theme';

import { rowAfterKey } from './arrowKeys';

export interface Column<Item> {
  title: string;
  /** Its share of the width. */
  share: number;
  cell: (item: Item) => ReactNode;
}

/** One line of a cell, cut short rather than wrapped. */
export const Cell = (props: AppTextProps) => (
  <AppText numberOfLines={1} maxFontSizeMultiplier={1.4} {...props} />
);

/** A long name loses its end, whichever way it and the page run. */
export const NameCell = ({ name }: { name: string }) => (
  <Cell style={{ writingDirection: /^[a-z]/i.test(name) ? 'ltr' : 'rtl' }}>{name}</Cell>
);

interface Props<Item> {
  label: string;
  query: UseInfiniteQueryResult<Item[]>;
  columns: Column<Item>[];
  openId: string | undefined;
  onOpen: (id: string) => void;
}

const ROW_HEIGHT = layout.touch;

/** A list for a wide screen. It is one stop for the Tab key, and the arrows move within it. */
export function Table<Item extends { id: string }>(props: Props<Item>) {
  const { label, query, columns, openId, onOpen } = props;
  const items = query.data ?? [];
  const list = useRef<FlatList<Item>>(null);
  const rows = useRef(new Map<string, View | null>());
  const clicked = useRef<string>(undefined);
  const [measured, setMeasured] = useState(false);
  const openAt = items.findIndex(({ id }) => id === openId);

  useEffect(() => {
    // A row that was clicked is in view, and must not slide from under the pointer.
    if (!measured || openAt < 0 || clicked.current === openId) return;
    list.current?.scrollToIndex({ index: openAt, viewPosition: 0.5, animated: false });
  }, [measured, openAt, openId]);

  function onKeyDown(event: KeyboardEvent) {
    const next = rowAfterKey(event.key, items, openId);
    if (!next) return;
    event.preventDefault();
    onOpen(next.id);
    rows.current.get(next.id)?.focus();
  }

  const rowOf = (item: Item, index: number) => (
    <Pressable
      ref={(row) => void rows.current.set(item.id, row)}
      role="row"
      aria-selected={item.id === openId}
      tabIndex={index === Math.max(openAt, 0) ? 0 : -1}
      onPress={() => onOpen((clicked.current = item.id))}
      style={({ pressed }) => [styles.row, (pressed || item.id === openId) && styles.open]}
      testID="desk-row"
    >
      {columns.map(({ title, share, cell }) => (
        <View key={title} role="cell" style={{ flex: share }}>
          {cell(item)}
        </View>
      ))}
    </Pressable>
  );

  return (
    <View role="grid" aria-label={label} style={styles.table} {...{ onKeyDown }}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map(({ title, share }) => (
          <View key={title} role="columnheader" style={{ flex: share }}>
            <Hint numberOfLines={1}>{title}</Hint>
          </View>
        ))}
      </View>
      <FlatList
        {...endlessProps(query)}
        ref={list}
        data={items}
        extraData={openId}
        onLayout={() => setMeasured(true)}
        initialNumToRender={50}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: ROW_HEIGHT * index })}
        renderItem={({ item, index }) => rowOf(item, index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    height: ROW_HEIGHT,
    paddingHorizontal: space.ms,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    borderStartWidth: 3,
    borderStartColor: colors.clear,
    outlineColor: colors.info,
    outlineOffset: -2,
  },
  head: { height: space.xl + space.xs, backgroundColor: colors.raised },
  open: { borderStartColor: colors.action, backgroundColor: tints.action },
});
