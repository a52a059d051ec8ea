import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/art/icons';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { COLOURS, OUTLINE, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { afterPaint } from '@/services/afterPaint';
import { useTranslate } from '@/store/language';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Squashy } from './Squashy';

const TAB_ICONS = { radar: 'radar', library: 'book', play: 'shield', journal: 'journal' } satisfies Record<
  string,
  IconName
>;

export function PlankTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslate();
  const { isTablet, isShort, isWide } = useScreenShape();
  const padding = isShort ? 4 : 8;
  const edges = {
    paddingTop: padding,
    paddingBottom: Math.max(insets.bottom, padding),
    paddingLeft: Math.max(insets.left, 6),
    paddingRight: Math.max(insets.right, 6),
  };
  // The router changes screens in one long piece, so the tab turns gold first.
  const [tapped, setTapped] = useState<number>();
  async function open(index: number, name: string): Promise<void> {
    setTapped(index);
    await afterPaint();
    navigation.navigate(name);
    setTapped((latest) => (latest === index ? undefined : latest));
  }

  return (
    <View role="tablist" style={[styles.bar, BROWSER_LAYOUT.ownLayer, edges]}>
      <View style={styles.grain} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === (tapped ?? state.index);
        return (
          <Squashy
            key={route.key}
            testID={`tab-${name}`}
            role="tab"
            aria-selected={isSelected}
            label={t(`tabs.${name}`)}
            repeatable
            onPress={() => void open(index, name)}
            style={[
              styles.tab,
              (isTablet || isWide) && styles.inARow,
              isTablet && styles.tabletTab,
              isSelected && styles.selected,
            ]}
          >
            <Icon name={TAB_ICONS[name]} size={isTablet ? 34 : 27} />
            <AppText
              font="title"
              size={isTablet ? 20 : isWide ? 17 : 14}
              colour={isSelected ? COLOURS.ink : COLOURS.paper}
              centred
              maxScale={1.1}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Squashy>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 5,
    backgroundColor: COLOURS.wood,
    borderTopWidth: OUTLINE,
    borderColor: COLOURS.ink,
  },
  grain: { position: 'absolute', top: 0, left: 0, right: 0, height: 3, backgroundColor: '#FFFFFF38' },
  tab: {
    flex: 1,
    maxWidth: 200,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: OUTLINE,
    borderColor: COLOURS.woodDark,
    backgroundColor: COLOURS.woodDark,
  },
  inARow: { flexDirection: 'row', gap: 8 },
  tabletTab: { minHeight: TOUCH + 8 },
  selected: { backgroundColor: COLOURS.gold, borderColor: COLOURS.ink },
});
